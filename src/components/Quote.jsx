import { View } from 'react-native';

import { createStyleHook } from '../theme/createStyleHook';
import { radius, spacing } from '../theme/tokens';
import { Text } from './Text';

/** A person's own words, such as a note or a reason, in a muted box. */
export function Quote({ children }) {
  return (
    <View style={useStyles().quote}>
      <Text variant="caption" color="textSecondary">
        {children}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  quote: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.input,
    backgroundColor: colors.surfaceMuted,
  },
}));
