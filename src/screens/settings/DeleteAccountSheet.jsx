import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useDeleteAccountMutation } from '../../api/accountApi';
import { Button } from '../../components/Button';
import { PasswordField } from '../../components/forms/PasswordField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Sheet } from '../../components/Sheet';
import { useSubmit } from '../../hooks/useSubmit';
import { useToast } from '../../hooks/useToast';
import { useUser } from '../../hooks/useUser';
import { endSession } from '../../store/sessionThunks';

/** Mount it to show it. */
export function DeleteAccountSheet({ onClose }) {
  const { t } = useTranslation();
  const { hasPassword } = useUser();
  const dispatch = useDispatch();
  const showToast = useToast();
  const form = useForm({ defaultValues: { currentPassword: '' } });
  const [deleteAccount] = useDeleteAccountMutation();
  const [submit, isSubmitting] = useSubmit(form, async confirmation => {
    await deleteAccount(confirmation).unwrap();
    showToast(t('settings:deletion.done'));
    await dispatch(endSession());
  });

  return (
    <Sheet
      isVisible
      icon="trash-can-outline"
      tone="danger"
      title={t('settings:deletion.confirmTitle')}
      message={t('settings:deletion.confirmMessage')}
      onClose={onClose}
    >
      {hasPassword && (
        <PasswordField
          form={form}
          name="currentPassword"
          label={t('auth:fields.currentPassword')}
          hint={t('settings:password.forgotten')}
        />
      )}
      <OfflineBanner />
      <SubmitButton
        form={form}
        label={t('settings:deletion.confirm')}
        variant="danger"
        isLoading={isSubmitting}

        onPress={submit}
      />
      <Button
        label={t('settings:deletion.cancel')}
        variant="text"
        onPress={onClose}
      />
    </Sheet>
  );
}
