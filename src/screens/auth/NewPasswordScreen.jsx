import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useResetPasswordMutation } from '../../api/authApi';
import { PasswordField } from '../../components/forms/PasswordField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useSubmit } from '../../hooks/useSubmit';
import { startSession } from '../../store/sessionThunks';
import { AuthScreen } from './AuthScreen';

export function NewPasswordScreen({ navigation, route }) {
  const { email, code, dob } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useForm({ defaultValues: { password: '' } });
  const [resetPassword, { error }] = useResetPasswordMutation();
  const [submit, isSubmitting] = useSubmit(form, async ({ password }) => {
    const session = await resetPassword({
      email,
      code,
      dob,
      password,
    }).unwrap();
    await dispatch(startSession(session));
  });

  return (
    <AuthScreen
      icon="lock-reset"
      title={t('auth:newPassword.title')}
      subtitle={t('auth:newPassword.subtitle')}
      alternative={
        error?.code === 'expired_code' && {
          label: t('auth:newPassword.getNewCode'),
          onPress: () =>
            navigation.popTo('SignInCode', { email, isPasswordReset: true }),
        }
      }
    >
      <PasswordField
        form={form}
        name="password"
        label={t('auth:fields.newPassword')}
        isNew
        autoFocus
        onSubmitEditing={submit}
      />
      <SubmitButton
        form={form}
        label={t('auth:newPassword.submit')}
        isLoading={isSubmitting}

        onPress={submit}
      />
    </AuthScreen>
  );
}
