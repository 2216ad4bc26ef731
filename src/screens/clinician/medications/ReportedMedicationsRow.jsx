import { useTranslation } from 'react-i18next';

import { DetailRow } from '../../../components/DetailRow';

/** `text` is null if the patient has not answered, and empty if they take none. */
export function ReportedMedicationsRow({ text }) {
  const { t } = useTranslation();
  const fallback = t(
    text === null ? 'medications:notRecorded' : 'medications:none',
  );

  return (
    <DetailRow
      label={t('medications:reportedMedications')}
      value={text || fallback}
    />
  );
}
