import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { getStateName } from '../../utils/usStates';
import { getAvailableOutcomes, getJoinState } from './appointmentState';
import { AppointmentStatusPill } from './AppointmentStatusPill';
import { CalendarRow } from './CalendarRow';
import { DeviceTestRow } from './DeviceTestRow';
import { VisitModeRow } from './VisitModeRow';
import { OUTCOME_ICONS, VisitOutcomeSheet } from './VisitOutcomeSheet';

export function ClinicianVisitDetails({ appointment, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedOutcome, setSelectedOutcome] = useState(null);
  const { patient, isPatientAssigned } = appointment;
  const outcomes = getAvailableOutcomes(appointment, now);
  const openChart = () =>
    navigation.navigate('Chart', { patientId: patient.id });

  return (
    <>
      <ListCard>
        <ListRow
          leading={<Avatar name={patient.name} />}
          title={patient.name}
          subtitle={t('appointments:detail.patientSummary', {
            age: patient.age,
            state: getStateName(patient.state),
          })}
          trailing={<AppointmentStatusPill appointment={appointment} />}
          onPress={isPatientAssigned ? openChart : undefined}
        />
        <VisitModeRow appointment={appointment} now={now} />
      </ListCard>
      {outcomes.length > 0 && (
        <ListCard>
          {outcomes.map(outcome => (
            <ListRow
              key={outcome}
              icon={OUTCOME_ICONS[outcome]}
              title={t(`appointments:outcomes.${outcome}.action`)}
              onPress={() => setSelectedOutcome(outcome)}
            />
          ))}
        </ListCard>
      )}
      {getJoinState(appointment, now) === 'early' && (
        <ListCard>
          <CalendarRow appointment={appointment} />
          <DeviceTestRow />
        </ListCard>
      )}
      {selectedOutcome !== null && (
        <VisitOutcomeSheet
          appointment={appointment}
          outcome={selectedOutcome}
          onClose={() => setSelectedOutcome(null)}
        />
      )}
    </>
  );
}
