import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormError } from '../../components/forms/FormError';

/** The submit button of a long form. It also reports field errors, which may be scrolled out of view. */
export function FormFooter({ form, label, isSubmitting, onSubmit }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  const hasFieldError = Object.keys(errors).some(name => name !== 'root');

  return (
    <>
      {hasFieldError ? (
        <ErrorBanner message={t('errors.invalid_input')} />
      ) : (
        <FormError form={form} />
      )}
      <Button
        label={label}
        requiresConnection
        isLoading={isSubmitting}
        onPress={onSubmit}
      />
    </>
  );
}
