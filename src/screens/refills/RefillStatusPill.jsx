import { useTranslation } from 'react-i18next';

import { Pill } from '../../components/Pill';

const APPEARANCES = {
  submitted: { tone: 'info', icon: 'clock-outline' },
  approved: { tone: 'success', icon: 'check' },
  sent: { tone: 'success', icon: 'check-all' },
  needs_visit: { tone: 'warning', icon: 'calendar-outline' },
  denied: { tone: 'danger', icon: 'close-circle-outline' },
};

export function RefillStatusPill({ status, hasIcon = true }) {
  const { t } = useTranslation();
  const { tone, icon } = APPEARANCES[status];

  return (
    <Pill
      label={t(`refills:statuses.${status}`)}
      tone={tone}
      icon={hasIcon && icon}
    />
  );
}
