import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';

/** Gives the reason before the system's prompt, once for each sign-in. */
export function PermissionSheet({ role }) {
  const { t } = useTranslation();
  const { isMissing, requestPermission } = useNotificationPermission();
  const [wasAnswered, setWasAnswered] = useLocalValue(
    'wasNotificationSheetAnswered',
  );

  return (
    <ConfirmSheet
      isVisible={isMissing && !wasAnswered}
      icon="bell-ring-outline"
      title={t(`notifications:permission.${role}.title`)}
      message={t(`notifications:permission.${role}.message`)}
      confirmLabel={t('notifications:permission.allow')}
      cancelLabel={t('notifications:permission.decline')}
      requiresConnection={false}
      onConfirm={requestPermission}
      onClose={() => setWasAnswered(true)}
    />
  );
}
