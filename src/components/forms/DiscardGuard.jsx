import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../ConfirmSheet';

/** Asks before the user leaves a screen whose `form` has unsaved changes. */
export function DiscardGuard({ form, onDiscard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnsavedChanges = useHasUnsavedChanges(form);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    setBlockedAction(data.action),
  );

  function discardChanges() {
    onDiscard?.();
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      icon="pencil-off-outline"
      tone="warning"
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      requiresConnection={false}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}

/** False during a submission too, since a successful one may leave the screen. */
function useHasUnsavedChanges({ control }) {
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({
    control,
  });
  const values = useWatch({ control });
  const [submittedValues, setSubmittedValues] = useState(null);

  if (isSubmitting && values !== submittedValues) {
    setSubmittedValues(values);
  }
  const isSaved = isSubmitSuccessful && values === submittedValues;
  return isDirty && !isSubmitting && !isSaved;
}
