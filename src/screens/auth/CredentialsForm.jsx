import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button';
import { FormError } from '../../components/forms/FormError';
import { PasswordField } from '../../components/forms/PasswordField';
import { Stack } from '../../components/Stack';
import { useSubmit } from '../../hooks/useSubmit';
import { startSession } from '../../store/sessionThunks';
import { EmailField } from './EmailField';
import { useCodeRequest } from './useCodeRequest';

/** `createSession` is the mutation that `form` is sent to. `children` follow the password. */
export function CredentialsForm({
  form,
  createSession,
  submitLabel,
  isNewAccount,
  children,
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [requestCode, isRequestingCode] = useCodeRequest(form, {
    isPasswordReset: false,
  });
  const [submit, isSubmitting] = useSubmit(form, async credentials => {
    const session = await createSession(credentials).unwrap();
    await dispatch(startSession(session));
  });

  return (
    <>
      <EmailField
        form={form}
        textContentType="username"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        form={form}
        name="password"
        label={t('auth:fields.password')}
        isNew={isNewAccount}
        onSubmitEditing={submit}
      />
      {children}
      <FormError form={form} />
      <Stack gap="sm">
        <Button
          label={submitLabel}
          isLoading={isSubmitting}
          requiresConnection
          onPress={submit}
        />
        <Button
          label={t('auth:signIn.useCode')}
          variant="tonal"
          isLoading={isRequestingCode}
          requiresConnection
          onPress={requestCode}
        />
      </Stack>
    </>
  );
}
