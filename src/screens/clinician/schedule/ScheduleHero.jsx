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
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { useIsShortScreen } from '../../../theme/useIsShortScreen';
import { NotificationBell } from '../../notifications/NotificationBell';

const MAX_LARGE_TITLE_LENGTH = 16;

/** The greeting and today's counts. `summary` is undefined until it has loaded. */
export function ScheduleHero({ summary, now }) {
  const { t } = useTranslation();
  const greeting = useGreeting();
  const isLargeText = useIsLargeText();
  const isShortScreen = useIsShortScreen();
  const title = summary?.clinician.shortName ?? t('tabs.Schedule');

  return (
    <Hero>
      <Row>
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
        {!isLargeText && <DateTile instant={now} />}
      </Row>
      {/* A short screen needs the room for Join, and the tab badges count refills and alerts. */}
      {!isShortScreen && <TodayCounts summary={summary} />}
    </Hero>
  );
}

function TodayCounts({ summary }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const counts = {
    visits: summary?.todayVisitCount,
    refills: summary?.pendingRefillCount,
    alerts: summary?.openAlertCount,
  };

  return (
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
