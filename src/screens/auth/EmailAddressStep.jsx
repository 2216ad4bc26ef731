import { useTranslation } from 'react-i18next';

import { PasswordField } from '../../components/forms/PasswordField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useSubmit } from '../../hooks/useSubmit';
import { useUser } from '../../hooks/useUser';
import { AuthScreen } from './AuthScreen';
import { EmailField } from './EmailField';

/** Asks where to send a verification code. Replacing a verified address needs the password. */
export function EmailAddressStep({ form, onSubmit }) {
  const { t } = useTranslation();
  const { email, isEmailVerified, hasPassword } = useUser();
  const [submit, isSubmitting] = useSubmit(form, onSubmit);
  const keyPrefix = isEmailVerified ? 'auth:changeEmail' : 'auth:verifyEmail';

  return (
    <AuthScreen
      icon="email-outline"
      title={t(`${keyPrefix}.title`)}
      subtitle={t(`${keyPrefix}.subtitle`, { email })}
    >
      <EmailField
        form={form}
        label={
          isEmailVerified
            ? t('auth:changeEmail.newEmail')
            : t('auth:fields.email')
        }
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      {isEmailVerified && hasPassword && (
        <PasswordField
          form={form}
          name="currentPassword"
          label={t('auth:fields.currentPassword')}
          onSubmitEditing={submit}
        />
      )}
      <SubmitButton
        form={form}
        label={t('auth:verifyEmail.send')}
        isLoading={isSubmitting}

        onPress={submit}
      />
    </AuthScreen>
  );
}
