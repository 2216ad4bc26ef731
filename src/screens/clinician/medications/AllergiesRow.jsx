import { useTranslation } from 'react-i18next';

import { DetailRow } from '../../../components/DetailRow';

export function AllergiesRow({ allergies }) {
  const { t } = useTranslation();
  const fallback = t(
    allergies === null ? 'medications:notRecorded' : 'medications:noAllergies',
  );

  return (
    <DetailRow
      label={t('medications:allergies')}
      value={allergies || fallback}
      valueColor={allergies === '' ? 'text' : 'warning'}
    />
  );
}
