import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { MAX_FONT_SCALE, spacing, typography } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { FieldFrame } from './FieldFrame';
import { useInputStyles } from './useInputStyles';

/** Other props, `ref` included, go to the TextInput. `trailing` is an element inside the box. */
export function TextField({
  label,
  hint,
  error,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        style={[
          inputStyles.box,
          isFocused && inputStyles.focused,
          error && inputStyles.invalid,
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="textSecondary" />
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          // The default blurs the field, which closes the keyboard on the way to the next one.
          submitBehavior={
            inputProps.enterKeyHint === 'next' ? 'submit' : undefined
          }
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          // iOS keeps the cursor above the keyboard only if a multiline input leaves scrolling to the screen.
          scrollEnabled={inputProps.multiline ? false : undefined}
          {...inputProps}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            inputProps.style,
          ]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyleHook(colors => ({
  icon: { marginLeft: spacing.md, marginRight: -spacing.xs },
  input: {
    ...typography.input,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
}));
