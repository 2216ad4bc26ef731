import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton';
import { FormTextField } from './FormTextField';

/** A required FormTextField with a reveal button. `isNew` lets a password manager suggest one. */
export function PasswordField({ isNew, ...fieldProps }) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FormTextField
      isRequired
      hint={isNew ? t('auth:fields.passwordHint') : undefined}
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          color="textSecondary"
          label={
            isRevealed
              ? t('auth:fields.hidePassword')
              : t('auth:fields.showPassword')
          }
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
