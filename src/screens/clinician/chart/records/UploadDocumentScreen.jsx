import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUploadDocumentMutation } from '../../../../api/chartApi';
import { FormChipField } from '../../../../components/forms/FormChipField';
import { FormTextField } from '../../../../components/forms/FormTextField';
import { getFirstName } from '../../../../utils/names';
import { ChartFormScreen } from '../ChartFormScreen';
import { PdfFileField } from './PdfFileField';

const KINDS = ['other', 'education', 'visit_summary'];

export function UploadDocumentScreen({ route }) {
  const { patient } = route.params;
  const { t } = useTranslation();
  const [uploadDocument] = useUploadDocumentMutation();
  const form = useForm({
    defaultValues: { file: null, title: '', kind: 'other' },
  });
  const [suggestedTitle, setSuggestedTitle] = useState('');
  const name = getFirstName(patient.name);

  function suggestTitle(file) {
    if (['', suggestedTitle].includes(form.getValues('title'))) {
      const title = file.name.replace(/\.pdf$/i, '').replace(/_+/g, ' ');
      setSuggestedTitle(title);
      form.setValue('title', title, { shouldValidate: true });
    }
  }

  return (
    <ChartFormScreen
      title={t('chart:upload.title')}
      patient={patient}
      form={form}
      submitLabel={t('chart:upload.submit')}
      doneMessage={t('chart:records.shared', { name })}
      onSubmit={values =>
        uploadDocument({ patientId: patient.id, ...values }).unwrap()
      }
    >
      <PdfFileField form={form} onPick={suggestTitle} />
      <FormTextField
        form={form}
        name="title"
        label={t('chart:upload.documentTitle')}
        hint={t('chart:upload.documentTitleHint', { name })}
        isRequired
        maxLength={120}
        enterKeyHint="done"
      />
      <FormChipField
        form={form}
        name="kind"
        label={t('chart:upload.kind')}
        options={KINDS.map(value => ({
          value,
          label: t(`chart:upload.kinds.${value}`),
        }))}
      />
    </ChartFormScreen>
  );
}
