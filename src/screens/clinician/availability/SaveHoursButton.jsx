import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSetWeeklyHoursMutation } from '../../../api/availabilityApi';
import { Button } from '../../../components/Button';
import { useAction } from '../../../hooks/useAction';
import { useToast } from '../../../hooks/useToast';
import { getEnabledBlocks, groupBlocksByDay } from './weeklyHours';

export function SaveHoursButton({ form }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [setWeeklyHours] = useSetWeeklyHoursMutation();
  const { isDirty } = useFormState({ control: form.control });

  const [saveHours, isSaving] = useAction(async () => {
    const { blocks } = await setWeeklyHours({
      blocks: getEnabledBlocks(form.getValues('days')),
    }).unwrap();
    form.reset({ days: groupBlocksByDay(blocks) });
    showToast(t('availability:hours.saved'));
  });

  return (
    <Button
      label={t('availability:hours.save')}
      isDisabled={!isDirty}
      isLoading={isSaving}
      requiresConnection
      onPress={saveHours}
    />
  );
}
