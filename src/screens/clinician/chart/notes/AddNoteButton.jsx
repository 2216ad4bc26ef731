import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/Button';
import { ListCard } from '../../../../components/ListCard';
import { ListRow } from '../../../../components/ListRow';
import { Sheet } from '../../../../components/Sheet';
import { UnsignedVisitRow } from './UnsignedVisitRow';

/** Opens the note of the one unsigned visit, or else asks which visit is meant. */
export function AddNoteButton({
  chart: { patient, unsignedVisits, lastNote },
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);
  const hasUnsignedVisit = unsignedVisits.length > 0;

  function openScreen(name, params) {
    setIsChoosing(false);
    navigation.navigate(name, params);
  }
  const openNote = appointmentId => openScreen('VisitNote', { appointmentId });

  return (
    <>
      <Button
        label={t('chart:notes.add')}
        onPress={() =>
          unsignedVisits.length === 1
            ? openNote(unsignedVisits[0].id)
            : setIsChoosing(true)
        }
      />
      <Sheet
        isVisible={isChoosing}
        title={t(
          hasUnsignedVisit
            ? 'chart:notes.chooseVisit'
            : 'chart:notes.allSigned',
        )}
        onClose={() => setIsChoosing(false)}
      >
        <ListCard>
          {unsignedVisits.map(visit => (
            <UnsignedVisitRow
              key={visit.id}
              visit={visit}
              onPress={() => openNote(visit.id)}
            />
          ))}
          {!hasUnsignedVisit && lastNote && (
            <ListRow
              icon="clipboard-edit-outline"
              title={t('chart:notes.amendLast')}
              onPress={() => openNote(lastNote.id)}
            />
          )}
          {!hasUnsignedVisit && (
            <ListRow
              icon="calendar-plus-outline"
              title={t('chart:nextVisit.book')}
              onPress={() =>
                openScreen('BookFollowUp', { patientId: patient.id })
              }
            />
          )}
        </ListCard>
      </Sheet>
    </>
  );
}
