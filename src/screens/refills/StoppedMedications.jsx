import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { SectionHeader } from '../../components/SectionHeader';
import { MedicationRow } from './MedicationRow';

export function StoppedMedications({ medications, onSelect }) {
  const { t } = useTranslation();
  const stoppedMedications = medications.filter(({ stoppedAt }) => stoppedAt);

  if (stoppedMedications.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('medications:stoppedTitle')} />
      <ListCard>
        {stoppedMedications.map(medication => (
          <MedicationRow
            key={medication.id}
            medication={medication}
            onPress={() => onSelect(medication)}
          />
        ))}
      </ListCard>
    </>
  );
}
