import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { TextLink } from '../../../components/TextLink';
import { NoteCard } from '../../records/NoteCard';
import { PlanCard } from '../../records/PlanCard';
import { ProgressCard } from '../progress/ProgressCard';
import { MedicationsCard, NextVisitCard, PatientCard } from './SummaryCards';

export function SummaryTab({ chart }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { patient, plan, lastNote, assessment } = chart;

  return (
    <>
      <ProgressCard patientId={patient.id} />
      <PlanCard
        plan={plan}
        title={t('chart:plan.title')}
        action={
          <TextLink
            label={t('actions.edit')}
            aria-label={t('chart:plan.edit')}
            onPress={() => navigation.navigate('EditPlan', { patient, plan })}
          />
        }
      />
      <NextVisitCard patientId={patient.id} visits={chart.upcomingVisits} />
      <MedicationsCard medications={chart.medications} />
      <PatientCard patient={patient} />
      {lastNote && (
        <>
          <SectionHeader title={t('chart:notes.last')} />
          <NoteCard
            note={lastNote}
            onPress={() =>
              navigation.navigate('VisitNote', { appointmentId: lastNote.id })
            }
          />
        </>
      )}
      {assessment.length > 0 && (
        <>
          <SectionHeader title={t('chart:assessment')} />
          <Card>
            {assessment.map(({ id, topic, answer }) => (
              <DetailRow key={id} label={topic} value={answer} />
            ))}
          </Card>
        </>
      )}
    </>
  );
}
