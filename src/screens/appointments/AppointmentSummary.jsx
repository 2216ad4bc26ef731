import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Divider } from '../../components/Divider';
import { IconText } from '../../components/IconText';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useVisitFormat } from '../../hooks/useVisitFormat';
import { spacing } from '../../theme/tokens';
import { AppointmentStatusPill } from './AppointmentStatusPill';
import { isUpcoming } from './appointmentState';

/** The clinician, status and time at the top of a patient's appointment card. */
export function AppointmentSummary({ appointment }) {
  const { formatDate, formatRelativeDay, formatTimeWithZone } = useTimeFormat();
  const { formatVisitType } = useVisitFormat();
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
      <Row wrap gap="lg" style={styles.dayAndTime}>
        <IconText icon="calendar-blank-outline" {...textProps}>
          {isUpcoming(appointment)
            ? formatRelativeDay(start)
            : formatDate(start)}
        </IconText>
        <IconText icon="clock-outline" {...textProps}>
          {formatTimeWithZone(start)}
        </IconText>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  dayAndTime: { rowGap: spacing.xs },
});
