import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { IconText } from '../../components/IconText';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useVisitFormat } from '../../hooks/useVisitFormat';
import { spacing } from '../../theme/tokens';
import { useIsNarrowScreen } from '../../theme/useIsNarrowScreen';
import { AppointmentStatusPill } from './AppointmentStatusPill';
import { isUpcoming } from './appointmentState';

/** The clinician, status and time at the top of a patient's appointment card. */
export function AppointmentSummary({ appointment, hasChevron }) {
  const { formatDate, formatRelativeDay, formatTimeWithZone } = useTimeFormat();
  const { formatVisitType } = useVisitFormat();
  const isNarrowScreen = useIsNarrowScreen();
  const { clinician, start } = appointment;
  const textProps = { variant: 'action', color: 'text', iconColor: 'primary' };

  return (
    <>
      <ListRow
        leading={
          <Avatar
            name={clinician.name}
            photoUrl={clinician.photoUrl}
            size={52}
          />
        }
        title={clinician.displayName}
        subtitle={formatVisitType(appointment)}
        trailing={<AppointmentStatusPill appointment={appointment} />}
      />
      <Divider />
      <Row>
        <View style={styles.dayAndTime}>
          <IconText icon="calendar-blank-outline" {...textProps}>
            {isUpcoming(appointment)
              ? formatRelativeDay(start)
              : formatDate(start)}
          </IconText>
          <IconText icon="clock-outline" {...textProps}>
            {formatTimeWithZone(start)}
          </IconText>
        </View>
        {hasChevron && !isNarrowScreen && (
          <Icon name="chevron-right" color="textSecondary" />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  dayAndTime: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
});
