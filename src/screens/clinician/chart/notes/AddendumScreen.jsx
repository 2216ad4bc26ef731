import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAddAddendumMutation } from '../../../../api/notesApi';
import { Button } from '../../../../components/Button';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { Quote } from '../../../../components/Quote';
import { Screen } from '../../../../components/Screen';
import { SectionHeader } from '../../../../components/SectionHeader';
import { useLocalValue } from '../../../../hooks/useLocalValue';
import { useToast } from '../../../../hooks/useToast';
import { getAddendumName } from '../../../../store/noteDrafts';
import { getFirstName } from '../../../../utils/names';
import { NoteHeader } from './NoteHeader';
import { isNoteTextTooLong, NoteTextField } from './NoteTextField';

export function AddendumScreen({ navigation, route }) {
  const { note } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const [addAddendum] = useAddAddendumMutation();
  const [body = '', setBody] = useLocalValue(getAddendumName(note.id));
  const [isConfirming, setIsConfirming] = useState(false);

  function requestSignature() {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  async function signAddendum() {
    await addAddendum({ id: note.id, body }).unwrap();
    setBody(undefined);
    showToast(t('chart:addendum.signed'));
    navigation.goBack();
  }

  return (
    <Screen
      title={t('chart:addendum.title')}
      footer={
        <Button
          label={t('chart:addendum.sign')}
          icon="draw-pen"
          isDisabled={body.trim() === '' || isNoteTextTooLong(body)}
          requiresConnection
          onPress={requestSignature}
        />
      }
    >
      <NoteHeader note={note} />
      <NoteTextField
        label={t('chart:addendum.label')}
        hint={t('chart:addendum.hint')}
        value={body}
        onChangeText={text => setBody(text || undefined)}
      />
      <SectionHeader title={t('chart:addendum.original')} />
      <Quote>{note.body}</Quote>
      <ConfirmSheet
        isVisible={isConfirming}
        icon="draw-pen"
        title={t('chart:addendum.confirmTitle')}
        message={t('chart:addendum.confirmMessage', {
          name: getFirstName(note.patient.name),
        })}
        confirmLabel={t('chart:editor.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={signAddendum}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
