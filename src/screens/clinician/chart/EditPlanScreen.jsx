import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSavePlanMutation } from '../../../api/chartApi';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { IconButton } from '../../../components/IconButton';
import { SectionHeader } from '../../../components/SectionHeader';
import { getFirstName } from '../../../utils/names';
import { ChartFormScreen } from './ChartFormScreen';

const MAX_GOAL_COUNT = 10;

export function EditPlanScreen({ route }) {
  const { patient, plan } = route.params;
  const { t } = useTranslation();
  const [savePlan] = useSavePlanMutation();
  const form = useForm({
    defaultValues: {
      summary: plan.summary,
      goalInputs: plan.goals.map(text => ({ text })),
    },
  });
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'goalInputs',
  });

  function submitPlan({ summary, goalInputs }) {
    const goals = goalInputs.map(({ text }) => text.trim()).filter(Boolean);
    return savePlan({ patientId: patient.id, summary, goals }).unwrap();
  }

  return (
    <ChartFormScreen
      title={t('chart:plan.edit')}
      patient={patient}
      form={form}
      submitLabel={t('chart:plan.save')}
      doneMessage={t('chart:plan.saved')}
      onSubmit={submitPlan}
    >
      <FormTextField
        form={form}
        name="summary"
        label={t('chart:plan.summary')}
        hint={t('chart:plan.summaryHint', { name: getFirstName(patient.name) })}
        maxLength={5000}
        multiline
        style={styles.summary}
      />
      <SectionHeader title={t('chart:plan.goals')} />
      {fields.map((field, index) => (
        <FormTextField
          key={field.id}
          form={form}
          name={`goalInputs.${index}.text`}
          aria-label={t('chart:plan.goal', { number: index + 1 })}
          icon="flag-outline"
          maxLength={120}
          enterKeyHint="done"
          trailing={
            <IconButton
              icon="close"
              color="textSecondary"
              label={t('chart:plan.removeGoal', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      {fields.length < MAX_GOAL_COUNT && (
        <Button
          label={t('chart:plan.addGoal')}
          icon="plus"
          variant="tonal"
          isCompact
          onPress={() => append({ text: '' })}
        />
      )}
    </ChartFormScreen>
  );
}

const styles = StyleSheet.create({ summary: { minHeight: 160 } });
