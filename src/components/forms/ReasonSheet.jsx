import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSubmit } from '../../hooks/useSubmit';
import { Button } from '../Button';
import { OfflineBanner } from '../OfflineBanner';
import { Sheet } from '../Sheet';
import { Stack } from '../Stack';
import { FormError } from './FormError';
import { FormTextField } from './FormTextField';

/**
 * Confirms an action with one text. `field` holds FormTextField props, and its `name` is the
 * API field, so `onConfirm` receives a request body. Dismissing the sheet keeps the typed text.
 */
export function ReasonSheet({
  field,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { [field.name]: '' } });

  const [submit, isSubmitting] = useSubmit(form, async values => {
    await onConfirm(values);
    form.reset();
    onClose();
  });

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <FormTextField form={form} multiline {...field} />
      <OfflineBanner />
      <FormError form={form} />
      <Stack gap="sm">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isSubmitting}
          requiresConnection
          onPress={submit}
        />
        <Button
          label={cancelLabel ?? t('actions.cancel')}
          variant="text"
          onPress={onClose}
        />
      </Stack>
    </Sheet>
  );
}
