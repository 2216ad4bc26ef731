import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from './TextField';

/**
 * A TextField bound to `name` in a react-hook-form `form`. Text over `maxLength` gets an
 * error instead of being cut, so that a paste loses nothing. `validate` returns a message or true.
 */
export function FormTextField({
  form,
  name,
  isRequired,
  maxLength = Infinity,
  validate,
  ...fieldProps
}) {
  const { t } = useTranslation();

  function validateText(text, values) {
    const { length } = (text ?? '').trim();
    if (isRequired && length === 0) {
      return t('fieldErrors.required');
    }
    if (length > maxLength) {
      return t('fieldErrors.maxLengthCount', { limit: maxLength, length });
    }
    return validate ? validate(text, values) : true;
  }

  return (
    <Controller
      control={form.control}
      name={name}
      rules={{ validate: validateText }}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value ?? ''}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          {...fieldProps}
        />
      )}
    />
  );
}
