import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useConfirmVisitLocationMutation } from '../../../api/visitsApi';
import { FormTextField } from '../../../components/forms/FormTextField';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Sheet } from '../../../components/Sheet';
import { StateField } from '../../../components/forms/StateField';
import { useSubmit } from '../../../hooks/useSubmit';

/** The form outlives the sheet, so closing it by accident keeps what was typed. */
export function LocationSheet({ appointmentId, location, isVisible, onClose }) {
  const { t } = useTranslation();
  const [confirmLocation] = useConfirmVisitLocationMutation();
  const form = useForm({ defaultValues: location });
  const [submit, isSubmitting] = useSubmit(form, async values => {
    await confirmLocation({ id: appointmentId, location: values }).unwrap();
    onClose();
  });

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('visit:location.title')}
      message={t('visit:location.reason')}
    >
      <StateField form={form} label={t('visit:location.state')} />
      <FormTextField
        form={form}
        name="streetAddress"
        label={t('visit:location.streetAddress')}
        maxLength={200}
        autoComplete="street-address"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('emergencyContactName')}
      />
      <FormTextField
        form={form}
        name="emergencyContactName"
        label={t('visit:location.contactName')}
        maxLength={100}
        autoComplete="off"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('emergencyContactPhone')}
      />
      <FormTextField
        form={form}
        name="emergencyContactPhone"
        label={t('visit:location.contactPhone')}
        inputMode="tel"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <OfflineBanner />
      <SubmitButton
        form={form}
        label={t('actions.save')}
        isLoading={isSubmitting}

        onPress={submit}
      />
    </Sheet>
  );
}
