import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useNow } from '../../hooks/useNow';
import { useUser } from '../../hooks/useUser';
import { canPatientChange, CLOCK_INTERVAL_MS } from './appointmentState';
import { ClinicianCancelSheet } from './ClinicianCancelSheet';
import { LateChangeSheet } from './LateChangeSheet';
import { PatientCancelSheet } from './PatientCancelSheet';

/** Reschedule and Cancel for a scheduled visit, with the sheets that they open. */
export function ChangeButtons({ appointment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(CLOCK_INTERVAL_MS);
  const isPatient = useUser().role === 'patient';
  const [change, setChange] = useState(null);
  const isLate = isPatient && !canPatientChange(appointment, now);
  const sheetProps = { appointment, onClose: () => setChange(null) };

  function startRescheduling() {
    if (isLate) {
      setChange('reschedule');
    } else {
      navigation.navigate('Reschedule', { id: appointment.id });
    }
  }

  function renderSheet() {
    if (!isPatient) {
      return (
        <ClinicianCancelSheet isVisible={change !== null} {...sheetProps} />
      );
    }
    if (change === null) {
      return null;
    }
    return isLate ? (
      <LateChangeSheet change={change} {...sheetProps} />
    ) : (
      <PatientCancelSheet {...sheetProps} />
    );
  }

  return (
    <>
      <ButtonRow>
        <Button
          label={t('appointments:cancel.action')}
          variant="danger"
          requiresConnection
          onPress={() => setChange('cancel')}
        />
        <Button
          label={t('appointments:reschedule.title')}
          variant="tonal"
          requiresConnection
          onPress={startRescheduling}
        />
      </ButtonRow>
      {renderSheet()}
    </>
  );
}
