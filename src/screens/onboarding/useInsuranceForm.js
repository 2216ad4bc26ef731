import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import {
  useSaveCardBackMutation,
  useSaveCardFrontMutation,
  useSaveInsuranceMutation,
} from '../../api/patientsApi';
import { useSubmit } from '../../hooks/useSubmit';
import { useFormDraft } from './useFormDraft';
import { useSyncedForm } from './useSyncedForm';

export const UNLISTED_PAYER_ID = 'unlisted';

/**
 * Returns `{ form, draft, hasNewPhoto, submit, isSubmitting }`. A card photo's value is null for
 * none, `{ isSaved }` for the server's, and `{ uri, file }` for a new one. The draft has no photos,
 * because their temporary files are not encrypted.
 */
export function useInsuranceForm({ insurance, onSaved }) {
  const [saveInsurance] = useSaveInsuranceMutation();
  const [saveCardFront] = useSaveCardFrontMutation();
  const [saveCardBack] = useSaveCardBackMutation();
  const form = useSyncedForm(
    useMemo(() => buildFormValues(insurance), [insurance]),
  );
  const draft = useFormDraft(form, {
    draftName: 'insuranceDraft',
    fieldNames: ['payerId', 'unlistedPayerName', 'memberId', 'groupNumber'],
  });
  const photos = useWatch({
    control: form.control,
    name: ['cardFront', 'cardBack'],
  });
  const hasNewPhoto = photos.some(photo => photo?.file);

  const [submit, isSubmitting] = useSubmit(
    form,
    async ({ cardFront, cardBack, payerId, ...details }) => {
      const savedInsurance = await saveInsurance({
        ...details,
        payerId: payerId === UNLISTED_PAYER_ID ? null : payerId,
      }).unwrap();
      draft.removeDraft();
      await saveChangedPhoto(
        saveCardFront,
        cardFront,
        savedInsurance.cardFrontUrl,
      );
      await saveChangedPhoto(
        saveCardBack,
        cardBack,
        savedInsurance.cardBackUrl,
      );
      await onSaved();
    },
  );

  return { form, draft, hasNewPhoto, submit, isSubmitting };
}

async function saveChangedPhoto(saveCard, photo, savedUrl) {
  if (photo?.file) {
    await saveCard({ file: photo.file }).unwrap();
  } else if (!photo && savedUrl) {
    await saveCard({ file: null }).unwrap();
  }
}

function buildFormValues(insurance) {
  const isUnlisted = insurance?.payerId === null;
  return {
    payerId: isUnlisted ? UNLISTED_PAYER_ID : (insurance?.payerId ?? ''),
    unlistedPayerName: isUnlisted ? insurance.payerName : '',
    memberId: insurance?.memberId ?? '',
    groupNumber: insurance?.groupNumber ?? '',
    cardFront: insurance?.cardFrontUrl ? { isSaved: true } : null,
    cardBack: insurance?.cardBackUrl ? { isSaved: true } : null,
  };
}
