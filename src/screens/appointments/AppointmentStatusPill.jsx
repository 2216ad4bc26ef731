import { useTranslation } from 'react-i18next';

import { Pill } from '../../components/Pill';

const APPEARANCES = {
  scheduled: { tone: 'primary' },
  in_progress: { tone: 'info', icon: 'video-outline' },
  completed: { tone: 'success', icon: 'check' },
  cancelled: { tone: 'neutral', icon: 'close' },
  not_held: { tone: 'warning' },
  no_show: { tone: 'warning' },
};

export function AppointmentStatusPill({ appointment }) {
  const { t } = useTranslation();
  const status =
    appointment.cancellationReason === 'not_held'
      ? 'not_held'
      : appointment.status;

  return (
    <Pill
      label={t(`appointments:statuses.${status}`)}
      {...APPEARANCES[status]}
    />
  );
}
