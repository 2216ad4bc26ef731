import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, sizes, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Card } from './Card';
import { Row } from './Row';
import { Stack } from './Stack';

const PULSE_DURATION_MS = 900;
const TITLE_WIDTHS = ['86%', '66%', '94%', '74%', '60%'];

/** Pulses its children, which outline the content that is loading. */
export function Skeleton({ children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.6, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.skeleton, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  width,
  height = 14,
  borderRadius = radius.input,
}) {
  const { colors } = useTheme();

  return (
    <View
      style={{ width, height, borderRadius, backgroundColor: colors.border }}
    />
  );
}

/** `count` cards, each shaped like a ListRow with a pill. */
export function SkeletonRows({ count = 5 }) {
  return Array.from({ length: count }, (_, index) => (
    <Card key={index}>
      <Row gap="md">
        <SkeletonBlock width={sizes.iconTile} height={sizes.iconTile} />
        <Stack fill gap="sm">
          <SkeletonBlock width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
          <SkeletonBlock width="45%" height={10} />
        </Stack>
        <SkeletonBlock width={62} height={26} />
      </Row>
    </Card>
  ));
}

/** Shaped like a ListRow with a large avatar. */
export function PersonSkeleton() {
  return (
    <Row gap="md">
      <SkeletonBlock width={52} height={52} borderRadius={radius.pill} />
      <Stack fill gap="sm">
        <SkeletonBlock width="60%" />
        <SkeletonBlock width="75%" height={10} />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
