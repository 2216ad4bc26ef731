import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { TextLink } from '../../components/TextLink';
import { useAction } from '../../hooks/useAction';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';

/** Renders nothing while the phone allows notifications. */
export function NotificationsOffBanner() {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  const [enableNotifications] = useAction(permission.enableNotifications);

  if (!permission.isMissing) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      title={t('notifications:permission.offTitle')}
      message={t('notifications:permission.offMessage')}
      action={
        <TextLink
          label={t('notifications:permission.turnOn')}
          color="warning"
          onPress={enableNotifications}
        />
      }
    />
  );
}
