import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Quote } from '../../components/Quote';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useVisitFormat } from '../../hooks/useVisitFormat';
import { AskAboutVisitButton } from './AskAboutVisitButton';
import { useParticipants } from './useParticipants';
import { VisitCompleted } from './VisitCompleted';

const REASON_ICONS = {
  visit_cancelled: 'calendar-remove-outline',
  visit_missed: 'account-clock-outline',
  join_too_late: 'clock-outline',
  // A call that was already entered is too early only after its visit has moved.
  join_too_early: 'calendar-clock-outline',
  joined_elsewhere: 'cellphone-link',
  left: 'phone-hangup-outline',
  other: 'video-off-outline',
};
const REJOINABLE_REASONS = ['left', 'joined_elsewhere', 'other'];

/** Says why there is no call, and what to do next. */
export function CallEnded({ appointment, reason, onRejoin }) {
  return reason === 'visit_completed' ? (
    <VisitCompleted appointment={appointment} />
  ) : (
    <VisitNotCompleted
      appointment={appointment}
      reason={reason}
      onRejoin={onRejoin}
    />
  );
}

function VisitNotCompleted({ appointment, reason, onRejoin }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatVisitTime } = useVisitFormat();
  const { role, peer } = useParticipants(appointment);
  const knownReason = reason in REASON_ICONS ? reason : 'other';
  const title = t(`visit:ended.${knownReason}.title`, { context: role });
  useAnnouncement(title);

  function renderNextSteps() {
    if (REJOINABLE_REASONS.includes(knownReason)) {
      return (
        <Button
          label={t('appointments:join.again')}
          icon="video"
          onPress={onRejoin}
        />
      );
    }
    const needsCareTeam = role === 'patient' && reason !== 'join_too_early';
    return (
      <>
        {needsCareTeam && (
          <AskAboutVisitButton appointment={appointment} topic="notHeld" />
        )}
        <Button
          label={t('visit:ended.viewVisit')}
          variant={needsCareTeam ? 'tonal' : 'primary'}
          onPress={() =>
            navigation.popTo('AppointmentDetail', { id: appointment.id })
          }
        />
      </>
    );
  }

  return (
    <Screen
      isFooterPlain
      footer={
        <>
          {renderNextSteps()}
          <Button
            label={t('actions.done')}
            variant="text"
            onPress={() => navigation.popTo('Tabs')}
          />
        </>
      }
    >
      <EmptyState
        icon={REASON_ICONS[knownReason]}
        title={title}
        message={t(`visit:ended.${knownReason}.message`, {
          context: role,
          name: peer.shortName,
          time: formatVisitTime(appointment.start),
        })}
      >
        {appointment.cancellationNote ? (
          <Quote>{appointment.cancellationNote}</Quote>
        ) : null}
      </EmptyState>
    </Screen>
  );
}
