import { useTranslation } from 'react-i18next';

import { getAvailableData } from '../../../../api/apiErrors';
import { useGetNoteQuery } from '../../../../api/notesApi';
import { QueryState } from '../../../../components/QueryState';
import { Screen } from '../../../../components/Screen';
import { DetailSkeleton } from '../../../../components/TextSkeleton';
import { NoteEditor } from './NoteEditor';
import { SignedNoteView } from './SignedNoteView';

export function VisitNoteScreen({ route }) {
  const { t } = useTranslation();
  const noteQuery = useGetNoteQuery(route.params.appointmentId);
  const note = getAvailableData(noteQuery);

  if (!note) {
    return (
      <Screen title={t('chart:editor.title')}>
        <QueryState query={noteQuery} skeleton={<DetailSkeleton />} />
      </Screen>
    );
  }
  return note.signedAt ? (
    <SignedNoteView note={note} query={noteQuery} />
  ) : (
    <NoteEditor note={note} />
  );
}
