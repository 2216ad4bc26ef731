import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useRequestVerificationCodeMutation,
  useVerifyEmailMutation,
} from '../../api/accountApi';
import { useBackOverride } from '../../hooks/useBackOverride';
import { useToast } from '../../hooks/useToast';
import { useUser } from '../../hooks/useUser';
import { CodeStep } from './CodeStep';
import { EmailAddressStep } from './EmailAddressStep';

/** Verifies, corrects or changes the signed-in user's email address. */
export function VerifyEmailScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const showToast = useToast();
  const [pendingEmail, setPendingEmail] = useState(null);
  const form = useForm({
    defaultValues: {
      email: user.isEmailVerified ? '' : user.email,
      currentPassword: '',
    },
  });
  const [requestVerificationCode] = useRequestVerificationCodeMutation();
  const [verifyEmail, { isLoading, isSuccess }] = useVerifyEmailMutation();
  const editEmail = () => setPendingEmail(null);
  useBackOverride(pendingEmail !== null && !isLoading && !isSuccess, editEmail);

  async function sendCode() {
    const values = form.getValues();
    await requestVerificationCode(values).unwrap();
    setPendingEmail(values.email.trim());
  }

  async function verifyCode(code) {
    await verifyEmail({ email: pendingEmail, code }).unwrap();
    showToast(t('auth:verifyEmail.done'));
    navigation.goBack();
  }

  if (pendingEmail === null) {
    return <EmailAddressStep form={form} onSubmit={sendCode} />;
  }
  return (
    <CodeStep
      email={pendingEmail}
      submitLabel={t('auth:verifyEmail.submit')}
      onSubmit={verifyCode}
      onResend={sendCode}
      alternative={{ label: t('auth:verifyEmail.edit'), onPress: editEmail }}
    />
  );
}
