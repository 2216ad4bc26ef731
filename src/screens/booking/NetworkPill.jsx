import { useTranslation } from 'react-i18next';

import { Pill } from '../../components/Pill';

export function NetworkPill({ isInNetwork }) {
  const { t } = useTranslation();

  return isInNetwork ? (
    <Pill icon="check-decagram" tone="success" label={t('booking:inNetwork')} />
  ) : (
    <Pill
      icon="alert-outline"
      tone="warning"
      label={t('booking:outOfNetwork')}
    />
  );
}
