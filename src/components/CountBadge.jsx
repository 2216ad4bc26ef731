import { View } from 'react-native';

import { createStyleHook } from '../theme/createStyleHook';
import { radius, spacing } from '../theme/tokens';
import { Text } from './Text';

const MAX_COUNT = 99;

/** A count over the top right corner of its parent icon. The parent's label states the count. */
export function CountBadge({ count }) {
  const styles = useStyles();

  if (!count) {
    return null;
  }
  return (
    <View aria-hidden style={styles.anchor}>
      <View style={styles.badge}>
        <Text variant="tab" color="onGradient" allowFontScaling={false}>
          {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  anchor: {
    position: 'absolute',
    top: -7,
    right: -10,
    width: 40,
    alignItems: 'flex-end',
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    height: 20,
    paddingHorizontal: spacing.xs,
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: radius.pill,
    backgroundColor: colors.badge,
  },
}));
