import { useTranslation } from 'react-i18next';

import { Pill } from '../../components/Pill';

export function RefillsLeftPill({ count }) {
  const { t } = useTranslation();
  return (
    <Pill
      label={t('refills:refillsLeft', { count })}
      tone={count > 1 ? 'neutral' : 'warning'}
    />
  );
}
