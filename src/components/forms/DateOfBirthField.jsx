import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { insertDateSlashes, parseDateInput } from '../../utils/dateInput';
import { TextField } from './TextField';

/** Bound to `dob` in `form`. The value is the typed text; send `parseDateInput(values.dob)`. */
export function DateOfBirthField({ form, ...fieldProps }) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control: form.control,
    name: 'dob',
    rules: {
      validate: text =>
        parseDateInput(text) !== null ||
        t('onboarding:fieldErrors.invalid_dob'),
    },
  });

  return (
    <TextField
      ref={ref}
      label={t('onboarding:details.dob')}
      placeholder={t('onboarding:details.dobPlaceholder')}
      inputMode="numeric"
      autoComplete="birthdate-full"
      value={value}
      error={fieldState.error?.message}
      onChangeText={text => onChange(insertDateSlashes(text))}
      onBlur={onBlur}
      {...fieldProps}
    />
  );
}
