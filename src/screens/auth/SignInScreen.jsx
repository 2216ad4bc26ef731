import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSignInWithPasswordMutation } from '../../api/authApi';
import { Row } from '../../components/Row';
import { TextLink } from '../../components/TextLink';
import { useIsOffline } from '../../hooks/useIsOffline';
import { AuthScreen } from './AuthScreen';
import { CredentialsForm } from './CredentialsForm';
import { useCodeRequest } from './useCodeRequest';

export function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const form = useForm({
    defaultValues: { email: route.params?.email ?? '', password: '' },
  });
  const [signInWithPassword] = useSignInWithPasswordMutation();
  const [requestResetCode, isRequestingResetCode] = useCodeRequest(form, {
    isPasswordReset: true,
  });

  return (
    <AuthScreen
      title={t('auth:signIn.title')}
      subtitle={t('auth:signIn.subtitle')}
      alternative={{
        label: t('auth:signIn.switch'),
        onPress: () =>
          navigation.replace('SignUp', { email: form.getValues('email') }),
      }}
    >
      <CredentialsForm
        form={form}
        createSession={signInWithPassword}
        submitLabel={t('auth:signIn.submit')}
      >
        <Row justify="flex-end">
          <TextLink
            label={t('auth:signIn.forgotPassword')}
            isDisabled={isOffline || isRequestingResetCode}
            onPress={requestResetCode}
          />
        </Row>
      </CredentialsForm>
    </AuthScreen>
  );
}
