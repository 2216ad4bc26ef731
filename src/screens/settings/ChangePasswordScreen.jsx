import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useChangePasswordMutation } from '../../api/accountApi';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { PasswordField } from '../../components/forms/PasswordField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useSubmit } from '../../hooks/useSubmit';
import { useToast } from '../../hooks/useToast';
import { useUser } from '../../hooks/useUser';

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const { hasPassword } = useUser();
  const showToast = useToast();
  const form = useForm({
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const [changePassword] = useChangePasswordMutation();
  const [submit, isSubmitting] = useSubmit(form, async passwords => {
    await changePassword(passwords).unwrap();
    showToast(t('settings:password.saved'));
    navigation.goBack();
  });

  const footer = (
    <SubmitButton
      form={form}
      label={t('settings:password.submit')}
      isLoading={isSubmitting}
      onPress={submit}
    />
  );

  return (
    <Screen
      title={
        hasPassword ? t('settings:password.change') : t('settings:password.add')
      }
      footer={footer}
    >
      <Stack gap="lg">
        <Text color="textSecondary">{t('settings:password.message')}</Text>
        {hasPassword && (
          <PasswordField
            form={form}
            name="currentPassword"
            label={t('auth:fields.currentPassword')}
            hint={t('settings:password.forgotten')}
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('newPassword')}
          />
        )}
        <PasswordField
          form={form}
          name="newPassword"
          label={t('auth:fields.newPassword')}
          isNew
          onSubmitEditing={submit}
        />
      </Stack>
      <DiscardGuard form={form} />
    </Screen>
  );
}
