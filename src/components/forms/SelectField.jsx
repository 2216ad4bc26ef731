import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';
import { OptionSheet } from './OptionSheet';
import { useInputStyles } from './useInputStyles';

/** Chooses one of `options` in an OptionSheet. */
export function SelectField({
  label,
  hint,
  error,
  placeholder,
  options,
  value,
  onChange,
}) {
  const inputStyles = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={
          selectedOption ? `${label}, ${selectedOption.label}` : label
        }
        accessibilityHint={error ?? hint}
        onPress={openSheet}
        style={[inputStyles.box, styles.box, error && inputStyles.invalid]}
      >
        <Text variant="input" color={selectedOption ? 'text' : 'textSecondary'}>
          {selectedOption?.label ?? placeholder}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
});
