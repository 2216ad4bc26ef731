import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTile } from '../../../components/DateTile';
import { Hero } from '../../../components/Hero';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useGreeting } from '../../../hooks/useGreeting';
import { createStyleHook } from '../../../theme/createStyleHook';
import { radius, spacing } from '../../../theme/tokens';
import { NotificationBell } from '../../notifications/NotificationBell';

const MAX_LARGE_TITLE_LENGTH = 16;

/** The greeting and today's counts. `summary` is undefined until it has loaded. */
export function ScheduleHero({ summary, now }) {
  const { t } = useTranslation();
  const greeting = useGreeting();
  const styles = useStyles();
  const title = summary?.clinician.shortName ?? t('tabs.Schedule');
  const counts = {
    visits: summary?.todayVisitCount,
    refills: summary?.pendingRefillCount,
    alerts: summary?.openAlertCount,
  };

  return (
    <Hero>
      <Row gap="xs">
        <Stack fill>
          <Text color="onGradient">{greeting}</Text>
          <Text
            role="heading"
            variant={
              title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'
            }
            color="onGradient"
          >
            {title}
          </Text>
        </Stack>
        <NotificationBell color="onGradient" />
        <DateTile instant={now} />
      </Row>
      <View style={styles.counts}>
        {Object.entries(counts).map(([name, count], index) => (
          <View
            key={name}
            accessible
            style={[styles.count, index > 0 && styles.divided]}
          >
            <Text variant="title" color="onGradient">
              {count ?? '–'}
            </Text>
            <Text
              variant="overline"
              color="onGradient"
              maxFontSizeMultiplier={1.2}
            >
              {t(`schedule:counts.${name}`, { count: count ?? 0 })}
            </Text>
          </View>
        ))}
      </View>
    </Hero>
  );
}

const useStyles = createStyleHook(colors => ({
  counts: {
    flexDirection: 'row',
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: colors.onGradientShade,
  },
  count: { flexGrow: 1, alignItems: 'center', minWidth: '28%' },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.onGradientBorder },
}));
