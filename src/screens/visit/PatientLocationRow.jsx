import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { getStateName } from '../../utils/usStates';

/** Tells the clinician where the patient is. `location` is null until the patient confirms it. */
export function PatientLocationRow({ location }) {
  const { t } = useTranslation();

  if (!location) {
    return (
      <ListRow
        icon="map-marker-question-outline"
        tone="neutral"
        title={t('visit:patientInfo.unconfirmed')}
        subtitle={t('visit:patientInfo.confirmsOnJoin')}
      />
    );
  }
  return (
    <ListRow
      icon="map-marker-outline"
      title={t('visit:patientInfo.state', {
        state: getStateName(location.state),
      })}
      subtitle={location.streetAddress || t('visit:patientInfo.noAddress')}
    />
  );
}
