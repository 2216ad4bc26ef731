import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useVisitFormat } from '../../../hooks/useVisitFormat';

export function OverdueNotes({ appointments }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatVisitTime } = useVisitFormat();

  return (
    <>
      <SectionHeader title={t('schedule:overdueNotes')} />
      <ListCard>
        {appointments.map(({ id, patient, start }) => (
          <ListRow
            key={id}
            icon="note-edit-outline"
            tone="warning"
            title={patient.name}
            subtitle={formatVisitTime(start)}
            onPress={() =>
              navigation.navigate('VisitNote', { appointmentId: id })
            }
          />
        ))}
      </ListCard>
    </>
  );
}
