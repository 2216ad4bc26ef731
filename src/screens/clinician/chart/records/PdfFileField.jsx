import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/Card';
import { FieldFrame } from '../../../../components/forms/FieldFrame';
import { ListRow } from '../../../../components/ListRow';
import { useAction } from '../../../../hooks/useAction';
import { useServices } from '../../../../hooks/useServices';
import { useToast } from '../../../../hooks/useToast';

const MEGABYTE = 1024 * 1024;
// The server enforces the same limit, but only after the whole file has been sent.
const MAX_PDF_BYTES = 25 * MEGABYTE;

function formatFileSize(byteCount) {
  return byteCount < MEGABYTE
    ? `${Math.ceil(byteCount / 1024)} KB`
    : `${(byteCount / MEGABYTE).toFixed(1)} MB`;
}

/** Bound to `file` in `form`. `onPick` receives each file that the user chooses. */
export function PdfFileField({ form, onPick }) {
  const { t } = useTranslation();
  const { documentPicker } = useServices();
  const showToast = useToast();
  const {
    field: { value: file, onChange },
    fieldState,
  } = useController({
    control: form.control,
    name: 'file',
    rules: {
      required: t('chart:upload.fileRequired'),
      validate: ({ size }) =>
        size > MAX_PDF_BYTES ? t('errors.pdf_too_large') : true,
    },
  });
  const uri = file?.uri;

  useEffect(
    () => () => {
      if (uri) {
        documentPicker.releaseFile(uri);
      }
    },
    [documentPicker, uri],
  );

  const [pickFile] = useAction(
    async () => {
      const pickedFile = await documentPicker.pickPdf();
      if (pickedFile) {
        onChange(pickedFile);
        onPick(pickedFile);
        form.clearErrors('root');
        await form.trigger('file');
      }
    },
    () => showToast(t('chart:upload.pickFailed'), { isError: true }),
  );

  const fileDetails = [
    file?.size && formatFileSize(file.size),
    t('chart:upload.change'),
  ];
  return (
    <FieldFrame
      label={t('chart:upload.file')}
      error={fieldState.error?.message}
    >
      <Card onPress={pickFile}>
        <ListRow
          icon={file ? 'file-document-outline' : 'file-upload-outline'}
          title={file?.name ?? t('chart:upload.choose')}
          subtitle={
            file
              ? fileDetails.filter(Boolean).join(' · ')
              : t('chart:upload.limit')
          }
          hasChevron
        />
      </Card>
    </FieldFrame>
  );
}
