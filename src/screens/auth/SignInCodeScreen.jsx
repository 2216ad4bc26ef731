import { useTranslation } from 'react-i18next';

import { useRequestSignInCodeMutation } from '../../api/authApi';
import { CodeStep } from './CodeStep';
import { useCodeSubmission } from './useCodeSubmission';

export function SignInCodeScreen({ navigation, route }) {
  const { email, isPasswordReset } = route.params;
  const { t } = useTranslation();
  const [requestSignInCode] = useRequestSignInCodeMutation();
  const submitCode = useCodeSubmission({ isPasswordReset });

  async function verifyCode(code) {
    try {
      await submitCode({ email, code });
    } catch (error) {
      if (error.code !== 'dob_required') {
        throw error;
      }
      navigation.navigate('ConfirmDob', { email, code, isPasswordReset });
    }
  }

  return (
    <CodeStep
      email={email}
      submitLabel={
        isPasswordReset ? t('actions.continue') : t('auth:signIn.submit')
      }
      onSubmit={verifyCode}
      onResend={() => requestSignInCode({ email }).unwrap()}
      alternative={{
        label: t('auth:code.usePassword'),
        onPress: navigation.goBack,
      }}
    />
  );
}
