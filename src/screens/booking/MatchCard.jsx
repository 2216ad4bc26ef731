import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { IconText } from '../../components/IconText';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { PersonSkeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useToday } from '../../hooks/useToday';
import { useIsNarrowScreen } from '../../theme/useIsNarrowScreen';
import { getLocalDate } from '../../utils/calendarDates';
import {
  formatMatchReasons,
  formatNameWithCredential,
  formatProfessionAndLanguages,
} from './clinicianText';
import { NetworkPill } from './NetworkPill';
import { getPageIndex } from './slotDays';

const AVATAR_SIZE = 52;

export function MatchCard({ match, onPress }) {
  const { t } = useTranslation();

  return (
    <Card onPress={onPress}>
      <ListRow
        leading={
          <Avatar
            name={match.name}
            photoUrl={match.photoUrl}
            size={AVATAR_SIZE}
          />
        }
        title={formatNameWithCredential(match)}
        subtitle={formatProfessionAndLanguages(match)}
      />
      <Row wrap gap="xs">
        <NetworkPill isInNetwork />
        {match.specialties.map(specialty => (
          <Pill key={specialty} label={t(`booking:specialties.${specialty}`)} />
        ))}
      </Row>
      <Banner
        tone="primary"
        icon="heart-outline"
        title={formatMatchReasons(match)}
      />
      <Divider />
      <Row justify="space-between">
        <NextOpening start={match.nextSlotStart} />
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
    </Card>
  );
}

function NextOpening({ start }) {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTimeWithZone, timeZone } = useTimeFormat();
  const today = useToday();
  const separator = useIsNarrowScreen() ? '\n' : ' ';
  // An evaluation can be booked only from the picker's first page.
  const isBookable =
    start !== null &&
    getPageIndex({ date: getLocalDate(start, timeZone), today }) === 0;

  return (
    <IconText icon="calendar-clock-outline" iconColor="primary">
      {t(
        isBookable
          ? 'booking:matches.nextOpening'
          : 'booking:matches.noOpening',
      )}
      {isBookable && (
        <Text variant="captionBold">{`${separator}${formatRelativeDay(start)} · ${formatTimeWithZone(start)}`}</Text>
      )}
    </IconText>
  );
}

export function MatchCardSkeleton() {
  return (
    <Card>
      <PersonSkeleton />
      <SkeletonBlock width="70%" height={26} />
      <SkeletonBlock height={42} />
      <Divider />
      <SkeletonBlock width="65%" />
    </Card>
  );
}
