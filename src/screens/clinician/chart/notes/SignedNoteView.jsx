import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { Screen } from '../../../../components/Screen';
import { useLocalValue } from '../../../../hooks/useLocalValue';
import { getAddendumName } from '../../../../store/noteDrafts';
import { SignedNote } from '../../../records/SignedNote';
import { NoteHeader } from './NoteHeader';
import { useNoteDraft } from './useNoteDraft';

export function SignedNoteView({ note, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [addendumText] = useLocalValue(getAddendumName(note.id));
  // A draft that remains on this phone is refused by the server, and so becomes an addendum.
  useNoteDraft(note);

  return (
    <Screen
      title={t('chart:editor.title')}
      query={query}
      footer={
        <Button
          label={t(
            addendumText ? 'chart:addendum.continue' : 'chart:addendum.add',
          )}
          icon="clipboard-edit-outline"
          variant="outline"
          onPress={() => navigation.navigate('Addendum', { note })}
        />
      }
    >
      <NoteHeader note={note} isSigned />
      {addendumText ? (
        <Banner
          tone="warning"
          icon="pencil-outline"
          message={t('chart:addendum.unsigned')}
        />
      ) : null}
      <SignedNote note={note} />
    </Screen>
  );
}
