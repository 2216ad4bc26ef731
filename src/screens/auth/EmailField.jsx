import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/forms/FormTextField';

/** A FormTextField bound to `email`. */
export function EmailField(fieldProps) {
  const { t } = useTranslation();

  return (
    <FormTextField
      name="email"
      label={t('auth:fields.email')}
      validate={text => text.trim() !== '' || t('auth:fields.emailRequired')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
