import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

/** Returns a form that follows `savedValues` until it is edited, since cached ones may be outdated. */
export function useSyncedForm(savedValues) {
  const form = useForm({ defaultValues: savedValues });
  const { isDirty, isSubmitted, isSubmitting } = form.formState;
  const isPristine = !isDirty && !isSubmitted && !isSubmitting;

  useEffect(() => {
    if (isPristine) {
      form.reset(savedValues);
    }
  }, [form, isPristine, savedValues]);

  return form;
}
