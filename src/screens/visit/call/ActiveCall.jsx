import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { ThemeProvider } from '../../../theme/ThemeProvider';
import { useCallContext, useCallState } from '../callContext';
import { CallEnded } from '../CallEnded';
import { END_REASON_BY_STATUS } from '../endReasons';
import { useParticipants } from '../useParticipants';
import { CallView } from './CallView';

export function ActiveCall({ call, room }) {
  const { dismissCall, setIsCallOnScreen } = useCallContext();
  const { role } = useParticipants(room.appointment);
  const callState = useCallState(call);
  const closedReason = END_REASON_BY_STATUS[room.appointment.status];

  useFocusEffect(
    useCallback(() => {
      setIsCallOnScreen(true);
      return () =>
        call.getState().endReason ? dismissCall() : setIsCallOnScreen(false);
    }, [call, dismissCall, setIsCallOnScreen]),
  );

  // Media can outlive the signalling socket, and then no end event arrives.
  useEffect(() => {
    if (closedReason) {
      call.end(closedReason);
    }
  }, [call, closedReason]);

  if (callState.endReason) {
    return (
      <CallEnded
        appointment={room.appointment}
        reason={closedReason ?? callState.endReason}
        onRejoin={dismissCall}
      />
    );
  }
  return (
    <ThemeProvider role={role} appearance="dark">
      <CallView call={call} callState={callState} room={room} />
    </ThemeProvider>
  );
}
