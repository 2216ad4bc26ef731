import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetMedicationChartQuery } from '../../../api/medicationsApi';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryState } from '../../../components/QueryState';
import { Sheet } from '../../../components/Sheet';
import { SkeletonRows } from '../../../components/Skeleton';
import { Stack } from '../../../components/Stack';
import { MedicationHistory } from '../../refills/MedicationHistory';
import { StoppedMedications } from '../../refills/StoppedMedications';
import { PatientFactsCard } from './PatientFactsCard';
import { PrescriptionCard } from './PrescriptionCard';

export function MedicationsTab({ patientId }) {
  const { t } = useTranslation();
  const chartQuery = useGetMedicationChartQuery(patientId);
  const [historyMedication, setHistoryMedication] = useState(null);

  return (
    <QueryState query={chartQuery} skeleton={<SkeletonRows count={3} />}>
      {chart => (
        <Stack gap="md">
          <Prescriptions
            patientId={patientId}
            chart={chart}
            onShowHistory={setHistoryMedication}
          />
          <PatientFactsCard
            chart={chart}
            title={t('medications:patientFacts')}
          />
          <StoppedMedications
            medications={chart.medications}
            onSelect={setHistoryMedication}
          />
          {historyMedication && (
            <Sheet
              isVisible
              title={t('medications:historyOf', {
                name: historyMedication.name,
              })}
              onClose={() => setHistoryMedication(null)}
            >
              <MedicationHistory changes={historyMedication.changes} />
              <Button
                label={t('actions.done')}
                variant="text"
                onPress={() => setHistoryMedication(null)}
              />
            </Sheet>
          )}
        </Stack>
      )}
    </QueryState>
  );
}

function Prescriptions({ patientId, chart, onShowHistory }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activeMedications = chart.medications.filter(
    ({ stoppedAt }) => !stoppedAt,
  );
  const startButton = (
    <Button
      label={t('medications:start.title')}
      icon="plus"
      variant="outline"
      isCompact
      requiresConnection
      onPress={() => navigation.navigate('MedicationForm', { patientId })}
    />
  );

  if (activeMedications.length === 0) {
    return (
      <EmptyState
        icon="pill"
        title={t('medications:empty.title')}
        message={t('medications:empty.message')}
      >
        {startButton}
      </EmptyState>
    );
  }
  return (
    <>
      {startButton}
      {activeMedications.map(medication => (
        <PrescriptionCard
          key={medication.id}
          medication={medication}
          preferredPharmacyName={chart.preferredPharmacyName}
          onShowHistory={() => onShowHistory(medication)}
        />
      ))}
    </>
  );
}
