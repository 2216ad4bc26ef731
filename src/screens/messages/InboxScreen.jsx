import { useTranslation } from 'react-i18next';

import { useGetInboxInfiniteQuery } from '../../api/messagesApi';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ThreadCard } from './ThreadCard';

export function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  const inboxQuery = useGetInboxInfiniteQuery();

  return (
    <Screen
      isTab
      title={t('messages:title')}
      query={inboxQuery}
      isScrollable={false}
    >
      <PagedList
        query={inboxQuery}
        renderRow={thread => (
          <ThreadCard
            thread={thread}
            onPress={() =>
              navigation.navigate('Messages', { patientId: thread.id })
            }
          />
        )}
        empty={
          <EmptyState
            icon="message-text-outline"
            title={t('messages:inbox.emptyTitle')}
            message={t('messages:inbox.emptyMessage')}
          >
            <Button
              label={t('messages:inbox.findPatient')}
              variant="outline"
              onPress={() => navigation.navigate('Patients')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
