import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldFrame } from './FieldFrame';
import { useInputStyles } from './useInputStyles';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useServices } from '../../hooks/useServices';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { spacing } from '../../theme/tokens';
import { FieldColumns } from './FieldColumns';

/**
 * Fields in two columns that share one platform picker.
 * `fields` is `[{ label, mode, value, onChange }]`, with `mode` and `value` as in DateTimePicker.
 */
export function DateTimeFields({ fields, hint, error }) {
  const { i18n } = useTranslation();
  const { DateTimePicker } = useServices();
  const { formatClockTime, formatDay } = useTimeFormat();
  const inputStyles = useInputStyles();
  const [openLabel, setOpenLabel] = useState(null);
  const openField = fields.find(field => field.label === openLabel);

  const formatValue = ({ mode, value }) =>
    mode === 'date' ? formatDay(value) : formatClockTime(value);

  return (
    <FieldFrame hint={hint} error={error}>
      <FieldColumns>
        {fields.map(field => (
          <FieldFrame key={field.label} label={field.label}>
            <Touchable
              aria-label={`${field.label}, ${formatValue(field)}`}
              aria-expanded={field === openField}
              onPress={() =>
                setOpenLabel(field === openField ? null : field.label)
              }
              style={[
                inputStyles.box,
                styles.box,
                field === openField && inputStyles.focused,
              ]}
            >
              <Text variant="input">{formatValue(field)}</Text>
              <Icon name="chevron-down" size={18} color="textSecondary" />
            </Touchable>
          </FieldFrame>
        ))}
      </FieldColumns>
      {openField && (
        <DateTimePicker
          key={openField.label}
          locale={i18n.language}
          onClose={() => setOpenLabel(null)}
          {...openField}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    justifyContent: 'space-between',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
});
