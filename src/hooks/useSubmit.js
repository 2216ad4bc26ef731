import { getErrorMessage, getFieldErrorMessage } from '../i18n/errorMessages';
import { useAction } from './useAction';
import { useIsOffline } from './useIsOffline';

/**
 * Returns `[submit, isSubmitting]` for a react-hook-form `form`. An API error thrown
 * by `onValid(values)` appears beside the fields that it names, or else in <FormError>.
 * Offline, `submit` does nothing, so the keyboard's Return key matches the disabled button.
 */
export function useSubmit(form, onValid) {
  const isOffline = useIsOffline();

  return useAction(
    () => (isOffline ? undefined : form.handleSubmit(onValid)()),
    error => showApiError(form, error),
  );
}

export function showApiError(form, error) {
  const fieldNames = Object.keys(error.fields ?? {}).filter(
    name => name in form.getValues(),
  );

  fieldNames.forEach((name, index) => {
    const message = getFieldErrorMessage(error.fields[name][0]);
    form.setError(name, { message }, { shouldFocus: index === 0 });
  });
  if (fieldNames.length === 0) {
    form.setError('root.server', { message: getErrorMessage(error) });
  }
}
