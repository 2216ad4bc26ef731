import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGetVisitRoomQuery } from '../../../api/visitsApi';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { getVisibleRemoteStream } from '../../../services/call/callState';
import { createStyleHook } from '../../../theme/createStyleHook';
import { sizes, spacing } from '../../../theme/tokens';
import { useCallState } from '../callContext';
import { useParticipants } from '../useParticipants';
import { FloatingTile } from './FloatingTile';

const TILE_WIDTH = 76;

/** Shows the running call above any other screen. A press returns to it. */
export function MinimizedCall({ appointment, call, onEnded }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const showToast = useToast();
  const { VideoView } = useServices();
  const { peer } = useParticipants(appointment);
  const callState = useCallState(call);
  const remoteStream = getVisibleRemoteStream(callState);
  // The subscription keeps the room cached, so returning to the call needs no request.
  useGetVisitRoomQuery(appointment.id, { refetchOnMountOrArgChange: false });

  useEffect(() => {
    if (callState.endReason) {
      showToast(t('visit:ended.other.title'));
      onEnded();
    }
  }, [callState.endReason, onEnded, showToast, t]);

  return (
    <FloatingTile
      width={TILE_WIDTH}
      areaStyle={[
        styles.area,
        {
          marginTop: insets.top + sizes.touchTarget,
          marginBottom: insets.bottom,
        },
      ]}
    >
      <Touchable
        aria-label={t('visit:ongoing.returnLabel')}
        onPress={() =>
          navigation.navigate(
            'VisitRoom',
            { id: appointment.id },
            { pop: true },
          )
        }
        style={styles.button}
      >
        {remoteStream ? (
          <VideoView stream={remoteStream} isOverlay />
        ) : (
          <Avatar name={peer.name} photoUrl={peer.photoUrl} />
        )}
        <Row gap="xs" justify="center" style={styles.caption}>
          <Icon
            name={callState.isMicrophoneOn ? 'microphone' : 'microphone-off'}
            size={14}
            color="onGradient"
          />
          <Text variant="tab" color="onGradient" allowFontScaling={false}>
            {t('visit:ongoing.return')}
          </Text>
        </Row>
      </Touchable>
    </FloatingTile>
  );
}

const useStyles = createStyleHook(colors => ({
  area: { marginHorizontal: spacing.sm },
  button: { flex: 1, alignItems: 'center', paddingTop: spacing.lg },
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingVertical: spacing.xs,
    backgroundColor: colors.callScrim,
  },
}));
