import { useTimeFormat } from '../hooks/useTimeFormat';
import { DateTile } from './DateTile';
import { Hero } from './Hero';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useIsLargeText } from '../theme/useIsLargeText';

/** The day and time of a visit that begins at `start`. `children` go below, such as a button. */
export function VisitHero({ overline, start, subtitle, children }) {
  const { formatRelativeDay, formatRelativeWeekday, formatTime, toLocal } =
    useTimeFormat();
  const hasDateTile = !useIsLargeText();
  const day = hasDateTile
    ? formatRelativeWeekday(start)
    : formatRelativeDay(start);

  return (
    <Hero>
      <Row>
        <Stack fill gap="xs">
          <Text variant="overline" color="onGradient">
            {overline}
          </Text>
          <Text role="heading" variant="title" color="onGradient">
            {`${day}, ${formatTime(start)}\u00a0`}
            <Text variant="captionBold" color="onGradient">
              {`\u00a0${toLocal(start).zoneAbbr()}`}
            </Text>
          </Text>
          <Text color="onGradient">{subtitle}</Text>
        </Stack>
        {hasDateTile && <DateTile instant={start} />}
      </Row>
      {children}
    </Hero>
  );
}
