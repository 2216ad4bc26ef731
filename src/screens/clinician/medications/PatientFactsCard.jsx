import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { AllergiesRow } from './AllergiesRow';
import { ReportedMedicationsRow } from './ReportedMedicationsRow';

/** What a clinician checks before prescribing. */
export function PatientFactsCard({ chart, title }) {
  const { t } = useTranslation();
  const { allergies, reportedMedications, preferredPharmacyName } = chart;

  return (
    <Card>
      <Stack gap="sm">
        <Text variant="label">{title}</Text>
        <AllergiesRow allergies={allergies} />
        <ReportedMedicationsRow text={reportedMedications} />
        <DetailRow
          label={t('refills:pharmacy')}
          value={preferredPharmacyName ?? t('medications:notRecorded')}
        />
      </Stack>
    </Card>
  );
}
