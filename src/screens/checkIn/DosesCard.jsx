import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { TextLink } from '../../components/TextLink';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { listCurrentDoses } from '../../services/doses';
import { formatMedicationTitle } from '../refills/medicationTitles';
import { DoseRow } from './DoseRow';

export function DosesCard({ medications, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useTimeFormat();
  const doses = listCurrentDoses({ medications, timeZone, now });
  const unscheduledMedications = medications.filter(
    ({ doseTimes }) => doseTimes.length === 0,
  );
  const openDoseTimes = () => navigation.navigate('DoseTimes');

  if (medications.length === 0) {
    return null;
  }
  return (
    <Card>
      <SectionHeader
        isInCard
        title={t('checkIn:doses.today')}
        action={
          doses.length > 0 && (
            <TextLink
              label={t('actions.edit')}
              aria-label={t('checkIn:doses.editLabel')}
              onPress={openDoseTimes}
            />
          )
        }
      />
      {doses.map(dose => (
        <DoseRow
          key={`${dose.doseTimeId} ${dose.date}`}
          dose={dose}
          now={now}
        />
      ))}
      {unscheduledMedications.map(medication => (
        <ListRow
          key={medication.id}
          icon="bell-plus-outline"
          tone="neutral"
          title={formatMedicationTitle(medication)}
          subtitle={t('checkIn:doses.setReminder')}
          onPress={openDoseTimes}
        />
      ))}
    </Card>
  );
}
