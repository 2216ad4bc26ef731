import { useEffect } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePostLabResultMutation } from '../../../../api/chartApi';
import { DateTimeFields } from '../../../../components/forms/DateTimeFields';
import { FormChipField } from '../../../../components/forms/FormChipField';
import { FormTextField } from '../../../../components/forms/FormTextField';
import { useToday } from '../../../../hooks/useToday';
import { getFirstName } from '../../../../utils/names';
import { ChartFormScreen } from '../ChartFormScreen';
import { suggestFlag } from './suggestFlag';
import { FieldColumns } from '../../../../components/forms/FieldColumns';

const FLAGS = ['low', 'normal', 'high'];
// A result can be "<0.1" or "Negative", and units are case-sensitive.
const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false };

export function PostLabResultScreen({ route }) {
  const { patient } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const [postLabResult] = usePostLabResultMutation();
  const form = useForm({
    defaultValues: {
      test: '',
      value: '',
      unit: '',
      range: '',
      flag: null,
      collectedAt: today,
      comment: '',
    },
  });
  const [value, unit, range] = useWatch({
    control: form.control,
    name: ['value', 'unit', 'range'],
  });
  const suggestedFlag = suggestFlag({
    value: value.trim(),
    unit: unit.trim(),
    range: range.trim(),
  });
  const name = getFirstName(patient.name);

  useEffect(() => {
    form.setValue('flag', suggestedFlag);
    form.clearErrors('flag');
  }, [form, suggestedFlag]);

  const buildFieldProps = (fieldName, nextFieldName) => ({
    form,
    name: fieldName,
    label: t(`chart:lab.${fieldName}`),
    enterKeyHint: nextFieldName ? 'next' : 'done',
    onSubmitEditing: () => nextFieldName && form.setFocus(nextFieldName),
  });

  return (
    <ChartFormScreen
      title={t('chart:lab.title')}
      patient={patient}
      form={form}
      submitLabel={t('chart:lab.submit')}
      doneMessage={t('chart:lab.done', { name })}
      onSubmit={values =>
        postLabResult({ patientId: patient.id, ...values }).unwrap()
      }
    >
      <FormTextField
        {...buildFieldProps('test', 'value')}
        isRequired
        maxLength={120}
        autoCorrect={false}
      />
      <FieldColumns>
        <FormTextField
          {...buildFieldProps('value', 'unit')}
          {...VERBATIM_INPUT}
          isRequired
          maxLength={60}
        />
        <FormTextField
          {...buildFieldProps('unit', 'range')}
          {...VERBATIM_INPUT}
          maxLength={30}
        />
      </FieldColumns>
      <FormTextField
        {...buildFieldProps('range')}
        {...VERBATIM_INPUT}
        hint={t('chart:lab.rangeHint')}
        maxLength={60}
      />
      <FormChipField
        form={form}
        name="flag"
        label={t('chart:lab.flag')}
        options={FLAGS.map(flag => ({
          value: flag,
          label: t(`records:labs.flags.${flag}`),
        }))}
      />
      <CollectionDateField form={form} />
      <FormTextField
        form={form}
        name="comment"
        label={t('chart:lab.comment')}
        placeholder={t('chart:lab.commentPlaceholder', { name })}
        maxLength={2000}
        multiline
      />
    </ChartFormScreen>
  );
}

function CollectionDateField({ form }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'collectedAt' });

  return (
    <DateTimeFields
      fields={[
        { label: t('chart:lab.collectedAt'), mode: 'date', value, onChange },
      ]}
      error={fieldState.error?.message}
    />
  );
}
