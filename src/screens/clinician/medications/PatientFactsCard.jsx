import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatMedicationTitle } from '../../refills/medicationTitles';
import { AllergiesRow } from './AllergiesRow';
import { ReportedMedicationsRow } from './ReportedMedicationsRow';

/** What a clinician checks before prescribing. */
export function PatientFactsCard({ chart, title, medications = [] }) {
  const { t } = useTranslation();
  const { allergies, reportedMedications, preferredPharmacyName } = chart;

  return (
    <Card>
      <Stack gap="sm">
        <Text variant="label">{title}</Text>
        <AllergiesRow allergies={allergies} />
        {medications.length > 0 && (
          <DetailRow
            label={t('medications:otherPrescriptions')}
            value={medications.map(formatMedicationTitle).join('\n')}
          />
        )}
        <ReportedMedicationsRow text={reportedMedications} />
        <DetailRow
          label={t('refills:pharmacy')}
          value={preferredPharmacyName ?? t('medications:notRecorded')}
        />
      </Stack>
    </Card>
  );
}
