import { useTranslation } from 'react-i18next';

import { flattenPages } from '../../api/endpointOptions';
import {
  useGetNotificationsInfiniteQuery,
  useGetUnreadNotificationCountQuery,
  useMarkAllNotificationsReadMutation,
} from '../../api/notificationsApi';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { TextLink } from '../../components/TextLink';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useToday } from '../../hooks/useToday';
import { useUser } from '../../hooks/useUser';
import { NotificationCard } from './NotificationCard';
import { NotificationsOffBanner } from './NotificationsOffBanner';
import { useOpenTarget } from './useOpenTarget';

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const { role } = useUser();
  const { formatDate, formatRelativeDay, toLocal } = useTimeFormat();
  const today = useToday();
  const openTarget = useOpenTarget();
  const notificationsQuery = useGetNotificationsInfiniteQuery();
  const notifications = flattenPages(notificationsQuery.currentData);

  const openSettings = () => navigation.navigate('NotificationSettings');

  const formatHeading = instant =>
    toLocal(instant).isSame(today, 'year')
      ? formatRelativeDay(instant)
      : formatDate(instant);

  function renderRow(notification, index) {
    const previous = notifications[index - 1];
    const isFirstOfDay =
      !previous ||
      !toLocal(notification.createdAt).isSame(previous.createdAt, 'day');

    return (
      <>
        {isFirstOfDay && (
          <SectionHeader title={formatHeading(notification.createdAt)} />
        )}
        <NotificationCard
          notification={notification}
          onPress={() => openTarget(notification.target)}
        />
      </>
    );
  }

  return (
    <Screen
      title={t('notifications:title')}
      headerAction={
        <IconButton
          icon="cog-outline"
          label={t('notifications:settings.title')}
          onPress={openSettings}
        />
      }
      query={notificationsQuery}
      isScrollable={false}
    >
      <PagedList
        query={notificationsQuery}
        header={
          <>
            <NotificationsOffBanner />
            {notifications?.length > 0 && <UnreadSummary />}
          </>
        }
        renderRow={renderRow}
        empty={
          <EmptyState
            icon="bell-check-outline"
            title={t('notifications:empty.title')}
            message={t(`notifications:empty.${role}`)}
          >
            <Button
              label={t('notifications:empty.action')}
              variant="outline"
              onPress={openSettings}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

function UnreadSummary() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const count = useGetUnreadNotificationCountQuery().data?.count;
  const [markAllNotificationsRead] = useMarkAllNotificationsReadMutation();
  const [markAllRead, isMarking] = useAction(() =>
    markAllNotificationsRead().unwrap(),
  );

  if (!count) {
    return null;
  }
  return (
    <Row wrap justify="space-between">
      <Pill tone="primary" label={t('notifications:unreadCount', { count })} />
      <TextLink
        label={t('notifications:markAllRead')}
        isDisabled={isOffline || isMarking}
        onPress={markAllRead}
      />
    </Row>
  );
}
