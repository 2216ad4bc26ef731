import { View } from 'react-native';

import { useTimeFormat } from '../hooks/useTimeFormat';
import { createStyleHook } from '../theme/createStyleHook';
import { radius, spacing } from '../theme/tokens';
import { Text } from './Text';

/** The month and day of `instant`, for use on a Hero. */
export function DateTile({ instant }) {
  const { toLocal, formatLongDay } = useTimeFormat();
  const styles = useStyles();

  return (
    <View
      accessible
      role="img"
      aria-label={formatLongDay(instant)}
      style={styles.tile}
    >
      <Text variant="overline" color="onGradient" allowFontScaling={false}>
        {toLocal(instant).format('MMM').replace('.', '')}
      </Text>
      <Text variant="title" color="onGradient" allowFontScaling={false}>
        {toLocal(instant).date()}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  tile: {
    alignItems: 'center',
    minWidth: 62,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.onGradientBorder,
    borderRadius: radius.card,
    backgroundColor: colors.onGradientShade,
  },
}));
