import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetUnreadNotificationCountQuery } from '../../api/notificationsApi';
import { IconButton } from '../../components/IconButton';

export function NotificationBell({ color }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: unread } = useGetUnreadNotificationCountQuery();

  return (
    <IconButton
      icon="bell-outline"
      label={t('notifications:title')}
      color={color}
      badgeCount={unread?.count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
