import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { useVisitFormat } from '../../../hooks/useVisitFormat';
import { spacing } from '../../../theme/tokens';
import { useIsLargeText } from '../../../theme/useIsLargeText';
import { useIsNarrowScreen } from '../../../theme/useIsNarrowScreen';
import { getJoinState } from '../../appointments/appointmentState';
import { AppointmentStatusPill } from '../../appointments/AppointmentStatusPill';
import { JoinButton } from '../../appointments/JoinButton';

const TIME_COLUMN_WIDTH = 46;

/** One visit on the timeline. The next visit and any joinable one also show Chart and Join. */
export function ScheduleEntry({ appointment, isNext, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasAvatar = !useIsNarrowScreen();
  const { formatVisitType } = useVisitFormat();
  const { id, patient, patientState, start, type } = appointment;
  const isJoinable = getJoinState(appointment, now) === 'open';
  const flag = renderFlag(appointment, t);

  return (
    <TimelineCard start={start}>
      <ListRow
        leading={hasAvatar && <Avatar name={patient.name} />}
        title={patient.name}
        subtitle={
          isJoinable && patientState
            ? t('schedule:typeAndState', {
                type: t(`visitTypes.${type}`),
                state: patientState,
              })
            : formatVisitType(appointment)
        }
        trailing={flag}
        hasChevron={flag === null}
        onPress={() => navigation.navigate('AppointmentDetail', { id })}
      />
      {(isNext || isJoinable) && (
        <ButtonRow>
          <Button
            label={t('schedule:chart')}
            variant="tonal"
            isCompact
            onPress={() =>
              navigation.navigate('Chart', { patientId: patient.id })
            }
          />
          <JoinButton appointment={appointment} isCompact />
        </ButtonRow>
      )}
    </TimelineCard>
  );
}

/** A card with the time `start` in a column beside it or, when text is large, inside it. */
function TimelineCard({ start, children }) {
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const { formatTime, toLocal } = useTimeFormat();

  if (isLargeText) {
    return (
      <Card>
        <Text variant="captionBold" color="primary">
          {formatTime(start)}
        </Text>
        {children}
      </Card>
    );
  }
  return (
    <Row align="flex-start">
      <View
        accessible
        style={[styles.time, { width: TIME_COLUMN_WIDTH * fontScale }]}
      >
        <Text variant="label">{toLocal(start).format('h:mm')}</Text>
        <Text variant="caption" color="textSecondary">
          {toLocal(start).format('A')}
        </Text>
      </View>
      <Card style={styles.card}>{children}</Card>
    </Row>
  );
}

function renderFlag(appointment, t) {
  if (appointment.isPatientWaiting) {
    return (
      <Pill
        tone="success"
        icon="circle-medium"
        label={t('schedule:flags.waiting')}
      />
    );
  }
  if (appointment.isNoteDue) {
    return <Pill tone="warning" label={t('schedule:flags.noteDue')} />;
  }
  if (appointment.status !== 'scheduled') {
    return <AppointmentStatusPill appointment={appointment} />;
  }
  return appointment.type === 'evaluation' ? (
    <Pill tone="info" label={t('schedule:flags.new')} />
  ) : null;
}

const styles = StyleSheet.create({
  time: { paddingTop: spacing.md },
  card: { flex: 1, padding: spacing.md },
});
