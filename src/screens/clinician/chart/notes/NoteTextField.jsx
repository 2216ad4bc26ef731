import { useTranslation } from 'react-i18next';

import { TextField } from '../../../../components/forms/TextField';

const MAX_NOTE_LENGTH = 50000;

export function isNoteTextTooLong(text) {
  return text.length > MAX_NOTE_LENGTH;
}

/** A tall text field. Text over the limit gets an error instead of being cut. */
export function NoteTextField({
  value,
  error,
  minHeight = 132,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const lengthError = t('fieldErrors.maxLengthCount', {
    limit: MAX_NOTE_LENGTH,
    length: value.length,
  });

  return (
    <TextField
      multiline
      value={value}
      error={isNoteTextTooLong(value) ? lengthError : error}
      style={{ minHeight }}
      {...fieldProps}
    />
  );
}
