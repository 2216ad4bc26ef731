import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { formatMedicationTitle } from './medicationTitles';
import { RefillsLeftPill } from './RefillsLeftPill';

export function MedicationRow({ medication, onPress }) {
  const { t } = useTranslation();
  const { formatShortDate } = useTimeFormat();
  const title = formatMedicationTitle(medication);

  if (medication.stoppedAt) {
    return (
      <ListRow
        icon="pill-off"
        tone="neutral"
        title={title}
        subtitle={t('medications:stoppedOn', {
          date: formatShortDate(medication.stoppedAt),
        })}
        onPress={onPress}
      />
    );
  }
  return (
    <ListRow
      icon="pill"
      title={title}
      subtitle={medication.sig}
      trailing={<RefillsLeftPill count={medication.refillsLeft} />}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
