import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSignUpMutation } from '../../api/authApi';
import { AuthScreen } from './AuthScreen';
import { CredentialsForm } from './CredentialsForm';

export function SignUpScreen({ navigation, route }) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { email: route.params?.email ?? '', password: '' },
  });
  const [signUp] = useSignUpMutation();

  return (
    <AuthScreen
      title={t('auth:signUp.title')}
      subtitle={t('auth:signUp.subtitle')}
      alternative={{
        label: t('auth:signUp.switch'),
        onPress: () =>
          navigation.replace('SignIn', { email: form.getValues('email') }),
      }}
    >
      <CredentialsForm
        form={form}
        createSession={signUp}
        submitLabel={t('auth:signUp.submit')}
        isNewAccount
      />
    </AuthScreen>
  );
}
