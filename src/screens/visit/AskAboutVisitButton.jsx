import { useTranslation } from 'react-i18next';

import { ContactCareTeamButton } from '../../components/ContactCareTeamButton';
import { useTimeFormat } from '../../hooks/useTimeFormat';

/** Opens the care team's thread with a draft about `appointment`. `topic` is waiting or notHeld. */
export function AskAboutVisitButton({ appointment, topic, ...buttonProps }) {
  const { t } = useTranslation();
  const { formatShortDate, formatTimeWithZone } = useTimeFormat();
  const draft = t(`visit:careTeamDrafts.${topic}`, {
    date: formatShortDate(appointment.start),
    time: formatTimeWithZone(appointment.start),
  });

  return (
    <ContactCareTeamButton
      icon="message-text-outline"
      draft={draft}
      {...buttonProps}
    />
  );
}
