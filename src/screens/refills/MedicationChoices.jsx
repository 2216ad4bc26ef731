import { useTranslation } from 'react-i18next';

import { Stack } from '../../components/Stack';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { formatMedicationTitle } from './medicationTitles';
import { canRequestRefill } from './refillStates';

export function MedicationChoices({ medications, selectedId, onSelect }) {
  const { t } = useTranslation();

  return (
    <Stack role="radiogroup" aria-label={t('refills:medication')} gap="sm">
      {medications
        .filter(({ stoppedAt }) => !stoppedAt)
        .map(medication => (
          <ChoiceRow
            key={medication.id}
            icon="pill"
            label={formatMedicationTitle(medication)}
            description={
              canRequestRefill(medication)
                ? t('refills:refillsLeft', { count: medication.refillsLeft })
                : t('refills:request.alreadyRequested')
            }
            isSelected={medication.id === selectedId}
            isDisabled={!canRequestRefill(medication)}
            onPress={() => onSelect(medication.id)}
          />
        ))}
    </Stack>
  );
}
