import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * An inline action such as "Edit". Its touch target overlaps the rows around it.
 * A link in a banner's `color` is underlined, to tell it from the banner's text.
 */
export function TextLink({
  label,
  color = 'primary',
  isDisabled = false,
  onPress,
  ...touchableProps
}) {
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.link}
      {...touchableProps}
    >
      <Text
        variant="action"
        color={isDisabled ? 'textSecondary' : color}
        style={color !== 'primary' && styles.underlined}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    marginVertical: -10,
  },
  underlined: { textDecorationLine: 'underline' },
});
