import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Headline } from '../../../components/Headline';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useNow } from '../../../hooks/useNow';
import { spacing } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { CLOCK_INTERVAL_MS } from '../../appointments/appointmentState';
import { AskAboutVisitButton } from '../AskAboutVisitButton';
import { useParticipants } from '../useParticipants';

// In a shorter area, the avatar would push the message out of view.
const MIN_HEIGHT_FOR_AVATAR = 220;

/** Explains why the other participant's video is not on screen. */
export function CallStatusMessage({
  callState,
  room: { appointment, careTeamOfferAt },
  onRetry,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const [hasAvatar, setHasAvatar] = useState(true);
  const { role, peer } = useParticipants(appointment);
  const now = useNow(CLOCK_INTERVAL_MS);
  const isCareTeamOffered =
    role === 'patient' &&
    careTeamOfferAt !== null &&
    now >= Date.parse(careTeamOfferAt);
  const messageName = getMessageName(callState, isCareTeamOffered);
  const values = { context: role, name: peer.shortName };
  const title = t(`visit:status.${messageName}.title`, values);
  useAnnouncement(title);

  return (
    <ScrollView
      tabIndex={0}
      onLayout={({ nativeEvent: { layout } }) =>
        setHasAvatar(layout.height >= MIN_HEIGHT_FOR_AVATAR)
      }
      contentContainerStyle={styles.content}
    >
      {hasAvatar && (
        <Avatar
          name={peer.name}
          photoUrl={peer.photoUrl}
          size={Math.round(height / 8)}
        />
      )}
      <Headline
        title={title}
        subtitle={t(`visit:status.${messageName}.message`, values)}
        align="center"
      />
      {['connecting', 'reconnecting'].includes(messageName) && (
        <ActivityIndicator aria-hidden color={colors.primary} />
      )}
      {messageName === 'unreachable' && (
        <Button
          label={t('actions.retry')}
          icon="refresh"
          onPress={onRetry}
          style={styles.button}
        />
      )}
      {callState.status === 'waiting' && isCareTeamOffered && (
        <AskAboutVisitButton
          appointment={appointment}
          topic="waiting"
          style={styles.button}
        />
      )}
    </ScrollView>
  );
}

function getMessageName(
  { status, isAudioOnly, connectedAt, peerExitReason },
  isCareTeamOffered,
) {
  if (status === 'connected') {
    return isAudioOnly ? 'audioOnly' : 'peerCameraOff';
  }
  if (status !== 'waiting') {
    return status;
  }
  if (connectedAt) {
    return peerExitReason === 'left' ? 'peerLeft' : 'peerDisconnected';
  }
  return isCareTeamOffered ? 'waitingLong' : 'waiting';
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.md,
  },
  button: { minWidth: 200 },
});
