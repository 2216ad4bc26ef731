import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { AllergiesRow } from './AllergiesRow';

/** What a clinician checks before prescribing. */
export function PatientFactsCard({ chart, title }) {
  const { t } = useTranslation();
  const { allergies, reportedMedications, preferredPharmacyName } = chart;
  const fallback = t(
    reportedMedications === null
      ? 'medications:notRecorded'
      : 'medications:none',
  );

  return (
    <Card>
      <Stack gap="sm">
        <Text variant="label">{title}</Text>
        <AllergiesRow allergies={allergies} />
        <DetailRow
          label={t('medications:reportedMedications')}
          value={reportedMedications || fallback}
        />
        <DetailRow
          label={t('refills:pharmacy')}
          value={preferredPharmacyName ?? t('medications:notRecorded')}
        />
      </Stack>
    </Card>
  );
}
