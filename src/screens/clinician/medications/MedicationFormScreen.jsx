import { useTranslation } from 'react-i18next';

import {
  useGetFormularyQuery,
  useGetMedicationChartQuery,
} from '../../../api/medicationsApi';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { MedicationForm } from './MedicationForm';

export function MedicationFormScreen({ route }) {
  const { t } = useTranslation();
  const { patientId, medicationId } = route.params;
  const chartQuery = useGetMedicationChartQuery(patientId);
  const formularyQuery = useGetFormularyQuery();
  const chart = chartQuery.currentData;
  const formulary = formularyQuery.currentData;
  const title = t(
    medicationId ? 'medications:change.title' : 'medications:start.title',
  );

  if (!chart || !formulary) {
    return (
      <Screen title={title}>
        <QueryState query={chart ? formularyQuery : chartQuery} />
      </Screen>
    );
  }
  return (
    <MedicationForm
      title={title}
      patientId={patientId}
      medication={chart.medications.find(({ id }) => id === medicationId)}
      chart={chart}
      formulary={formulary}
    />
  );
}
