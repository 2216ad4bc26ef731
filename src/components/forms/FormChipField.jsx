import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '../Row';
import { ChoiceChip } from './ChoiceChip';
import { FieldFrame } from './FieldFrame';

/** A required choice among a few `options`, `[{ value, label }]`, bound to `name` in `form`. */
export function FormChipField({ form, name, label, options }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { required: t('fieldErrors.invalid_choice') },
  });

  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map(option => (
          <ChoiceChip
            key={option.value}
            label={option.label}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
            style={styles.chip}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1 } });
