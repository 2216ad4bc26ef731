import { useTranslation } from 'react-i18next';

import { Pill } from '../../components/Pill';

export function UnreadPill() {
  const { t } = useTranslation();

  return <Pill label={t('records:unread')} tone="info" />;
}
