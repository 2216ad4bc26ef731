import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Stack } from '../../../components/Stack';
import { useBackOverride } from '../../../hooks/useBackOverride';
import { useServices } from '../../../hooks/useServices';
import { getVisibleRemoteStream } from '../../../services/call/callState';
import { createStyleHook } from '../../../theme/createStyleHook';
import { spacing } from '../../../theme/tokens';
import { useParticipants } from '../useParticipants';
import { CallBackdrop, HeaderShade } from './CallBackdrop';
import { CallControls } from './CallControls';
import { CallHeader } from './CallHeader';
import { CallNotice } from './CallNotice';
import { CallStatusMessage } from './CallStatusMessage';
import { ClinicianTools } from './ClinicianTools';
import { LeaveSheet } from './LeaveSheet';
import { SelfView } from './SelfView';
import { PinnedArea } from '../../../components/PinnedArea';

export function CallView({ call, callState, room }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { VideoView } = useServices();
  const { role, peer } = useParticipants(room.appointment);
  const [isLeaving, setIsLeaving] = useState(false);
  const remoteStream = getVisibleRemoteStream(callState);

  useBackOverride(true, () => setIsLeaving(true));

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {remoteStream ? (
        <>
          <VideoView
            stream={remoteStream}
            label={t('visit:peerVideo', { name: peer.displayName })}
          />
          <HeaderShade />
        </>
      ) : (
        <CallBackdrop />
      )}
      <PinnedArea>
        <Stack
          fill
          gap="sm"
          style={[
            styles.content,
            {
              paddingTop: insets.top + spacing.md,
              paddingBottom: Math.max(insets.bottom, spacing.md),
            },
          ]}
        >
          <Stack fill>
            <CallHeader peer={peer} callState={callState} />
            {!remoteStream && (
              <CallStatusMessage
                callState={callState}
                room={room}
                onRetry={call.retry}
              />
            )}
            <SelfView callState={callState} />
          </Stack>
          {callState.status === 'connected' && (
            <CallNotice call={call} callState={callState} peer={peer} />
          )}
          {role === 'clinician' && <ClinicianTools room={room} />}
          <CallControls
            call={call}
            callState={callState}
            onLeave={() => setIsLeaving(true)}
          />
        </Stack>
      </PinnedArea>
      {isLeaving && (
        <LeaveSheet
          appointment={room.appointment}
          onLeave={call.leave}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { paddingHorizontal: spacing.md },
}));
