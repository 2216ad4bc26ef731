import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveAllergiesMutation } from '../../../api/chartApi';
import { FormChipField } from '../../../components/forms/FormChipField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { ChartFormScreen } from './ChartFormScreen';

const ANSWERS = ['no', 'yes'];

/** Null means not recorded, and an empty string means none. */
function getAnswer(allergies) {
  if (allergies === null) {
    return null;
  }
  return allergies === '' ? 'no' : 'yes';
}

export function EditAllergiesScreen({ route }) {
  const { patient } = route.params;
  const { t } = useTranslation();
  const [saveAllergies] = useSaveAllergiesMutation();
  const form = useForm({
    defaultValues: {
      answer: getAnswer(patient.allergies),
      allergies: patient.allergies ?? '',
    },
  });
  const hasAllergies =
    useWatch({ control: form.control, name: 'answer' }) === 'yes';

  return (
    <ChartFormScreen
      title={t('chart:allergies.edit')}
      patient={patient}
      form={form}
      submitLabel={t('actions.save')}
      doneMessage={t('chart:allergies.saved')}
      onSubmit={({ allergies }) =>
        saveAllergies({
          patientId: patient.id,
          allergies: hasAllergies ? allergies : '',
        }).unwrap()
      }
    >
      <FormChipField
        form={form}
        name="answer"
        label={t('medications:allergies')}
        options={ANSWERS.map(value => ({
          value,
          label: t(`chart:allergies.answers.${value}`),
        }))}
      />
      {hasAllergies && (
        <FormTextField
          form={form}
          name="allergies"
          label={t('chart:allergies.label')}
          hint={t('chart:allergies.hint')}
          isRequired
          maxLength={2000}
          multiline
        />
      )}
    </ChartFormScreen>
  );
}
