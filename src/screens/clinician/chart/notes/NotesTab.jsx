import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetSignedNotesInfiniteQuery } from '../../../../api/notesApi';
import { ListCard } from '../../../../components/ListCard';
import { SectionHeader } from '../../../../components/SectionHeader';
import { NoteCard } from '../../../records/NoteCard';
import { PagedSection } from '../PagedSection';
import { UnsignedVisitRow } from './UnsignedVisitRow';

export function NotesTab({ chart: { patient, unsignedVisits } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notesQuery = useGetSignedNotesInfiniteQuery(patient.id);
  const openNote = appointmentId =>
    navigation.navigate('VisitNote', { appointmentId });

  return (
    <>
      {unsignedVisits.length > 0 && (
        <>
          <SectionHeader title={t('chart:notes.unsigned')} />
          <ListCard>
            {unsignedVisits.map(visit => (
              <UnsignedVisitRow
                key={visit.id}
                visit={visit}
                onPress={() => openNote(visit.id)}
              />
            ))}
          </ListCard>
        </>
      )}
      <PagedSection
        title={t('chart:notes.signed')}
        query={notesQuery}
        renderRow={note => (
          <NoteCard note={note} onPress={() => openNote(note.id)} />
        )}
        emptyIcon="clipboard-text-outline"
        emptyTitle={t('chart:notes.emptyTitle')}
        emptyMessage={t('chart:notes.emptyMessage')}
      />
    </>
  );
}
