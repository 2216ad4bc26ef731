import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';

import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { Screen } from '../../../../components/Screen';
import { TextLink } from '../../../../components/TextLink';
import { useLocalValue } from '../../../../hooks/useLocalValue';
import { useToast } from '../../../../hooks/useToast';
import {
  getMergeNoticeName,
  signNoteDraft,
} from '../../../../store/noteDrafts';
import { getFirstName } from '../../../../utils/names';
import { StatusFooter } from '../StatusFooter';
import { NoteHeader } from './NoteHeader';
import { isNoteTextTooLong, NoteTextField } from './NoteTextField';
import { useNoteDraft } from './useNoteDraft';

const SAVE_STATUS_ICONS = {
  empty: 'cloud-outline',
  saving: 'cloud-sync-outline',
  saved: 'cloud-check-outline',
  local: 'cellphone-check',
};

export function NoteEditor({ note }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { text, saveStatus, editText } = useNoteDraft(note);
  const [hasMergeNotice, setHasMergeNotice] = useLocalValue(
    getMergeNoticeName(note.id),
  );
  const [hasTriedSigning, setHasTriedSigning] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const name = getFirstName(note.patient.name);
  const isBodyBlank = text.body.trim() === '';

  function requestSignature() {
    Keyboard.dismiss();
    setHasMergeNotice(undefined);
    setHasTriedSigning(true);
    setIsConfirming(
      !isBodyBlank && ![text.body, text.nextSteps].some(isNoteTextTooLong),
    );
  }

  function dismissMergeNotice() {
    setIsConfirming(false);
    setHasMergeNotice(undefined);
  }

  async function signNote() {
    await dispatch(signNoteDraft(text));
    showToast(t('chart:editor.signed'));
  }

  return (
    <Screen
      title={t('chart:editor.title')}
      footer={
        <StatusFooter
          icon={SAVE_STATUS_ICONS[saveStatus]}
          color={saveStatus === 'local' ? 'warning' : 'textSecondary'}
          status={t(`chart:editor.saveStatus.${saveStatus}`)}
        >
          <Button
            label={t('chart:editor.sign')}
            icon="draw-pen"
            isCompact
            isDisabled={!note.canSign}
            requiresConnection
            onPress={requestSignature}
          />
        </StatusFooter>
      }
    >
      <NoteHeader note={note} />
      {hasMergeNotice && <MergeNotice onDismiss={dismissMergeNotice} />}
      {!note.canSign && (
        <Banner
          icon="information-outline"
          message={t(
            note.visit.status === 'scheduled'
              ? 'chart:editor.notStarted'
              : 'chart:editor.notHeld',
          )}
        />
      )}
      <NoteTextField
        label={t('chart:editor.body')}
        placeholder={t('chart:editor.bodyPlaceholder')}
        hint={t('chart:editor.bodyHint', { name })}
        error={
          hasTriedSigning && isBodyBlank
            ? t('chart:editor.bodyRequired')
            : undefined
        }
        minHeight={230}
        value={text.body}
        onChangeText={body => editText({ body })}
      />
      <NoteTextField
        label={t('chart:editor.nextSteps')}
        placeholder={t('chart:editor.nextStepsPlaceholder', { name })}
        value={text.nextSteps}
        onChangeText={nextSteps => editText({ nextSteps })}
      />
      <ConfirmSheet
        // Text that was merged behind the sheet must be seen before it is signed.
        isVisible={isConfirming && !hasMergeNotice}
        icon="draw-pen"
        title={t('chart:editor.confirmTitle')}
        message={t('chart:editor.confirmMessage', { name })}
        confirmLabel={t('chart:editor.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={signNote}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

function MergeNotice({ onDismiss }) {
  const { t } = useTranslation();

  return (
    <Banner
      role="alert"
      tone="warning"
      icon="call-merge"
      title={t('chart:editor.mergedTitle')}
      message={t('chart:editor.mergedMessage')}
      action={
        <TextLink
          label={t('actions.done')}
          color="warning"
          onPress={onDismiss}
        />
      }
    />
  );
}
