import { useTimeFormat } from '../hooks/useTimeFormat';
import { useIsLargeText } from '../theme/useIsLargeText';
import { useIsNarrowScreen } from '../theme/useIsNarrowScreen';
import { DateTile } from './DateTile';
import { Hero } from './Hero';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

/** The day and time of a visit that begins at `start`. `children` go below, such as a button. */
export function VisitHero({
  overline,
  start,
  subtitle,
  hasZone = true,
  children,
}) {
  const { formatRelativeDay, formatRelativeWeekday, formatTime, toLocal } =
    useTimeFormat();
  const hasDateTile = !useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const day = hasDateTile
    ? formatRelativeWeekday(start)
    : formatRelativeDay(start);
  const subtitleText = <Text color="onGradient">{subtitle}</Text>;

  return (
    <Hero>
      <Stack gap="xs">
        <Row>
          <Stack fill gap="xs">
            <Text variant="overline" color="onGradient">
              {overline}
            </Text>
            <Text role="heading" variant="title" color="onGradient">
              {`${day}, ${formatTime(start)}`}
              {hasZone && (
                <Text variant="captionBold" color="onGradient">
                  {`\u00a0\u00a0${toLocal(start).zoneAbbr()}`}
                </Text>
              )}
            </Text>
            {!isNarrowScreen && subtitleText}
          </Stack>
          {hasDateTile && <DateTile instant={start} />}
        </Row>
        {isNarrowScreen && subtitleText}
      </Stack>
      {children}
    </Hero>
  );
}
