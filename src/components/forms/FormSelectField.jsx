import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from './SelectField';

/** A SelectField bound to `name` in a react-hook-form `form`. */
export function FormSelectField({ form, name, isRequired, ...fieldProps }) {
  const { t } = useTranslation();

  return (
    <Controller
      control={form.control}
      name={name}
      rules={{ required: isRequired && t('fieldErrors.invalid_choice') }}
      render={({ field, fieldState }) => (
        <SelectField
          value={field.value}
          error={fieldState.error?.message}
          onChange={field.onChange}
          {...fieldProps}
        />
      )}
    />
  );
}
