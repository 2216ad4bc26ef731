import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { getStateName } from '../../utils/usStates';
import { useParticipants } from './useParticipants';

/**
 * Warns either participant when the patient is in a state outside the clinician's licenses.
 * An `action` replaces the explanation, so that the notice covers less of the video.
 */
export function LicenseNotice({
  room: { appointment, location, licensedStates },
  action,
}) {
  const { t } = useTranslation();
  const { role, peer } = useParticipants(appointment);

  if (!location || licensedStates.includes(location.state)) {
    return null;
  }
  const values = {
    context: role,
    name: peer.shortName,
    state: getStateName(location.state),
  };
  return (
    <Banner
      action={action}
      tone="warning"
      icon="map-marker-alert-outline"
      title={t('visit:unlicensed.title', values)}
      message={!action && t('visit:unlicensed.message', values)}
    />
  );
}
