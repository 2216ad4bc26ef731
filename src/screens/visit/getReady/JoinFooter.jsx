import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  useConfirmVisitLocationMutation,
  useLazyGetCallAccessQuery,
} from '../../../api/visitsApi';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { useAction } from '../../../hooks/useAction';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { JoinButton } from '../../appointments/JoinButton';
import { useCallContext } from '../callContext';
import { useParticipants } from '../useParticipants';

/** Starts the call with `devices`. For a patient, joining also confirms the location on screen. */
export function JoinFooter({
  room: { appointment, location },
  devices,
  label,
}) {
  const navigation = useNavigation();
  const { startCall } = useCallContext();
  const { role } = useParticipants(appointment);
  const [getCallAccess] = useLazyGetCallAccessQuery();
  const [confirmLocation] = useConfirmVisitLocationMutation();
  const [errorMessage, setErrorMessage] = useState(null);

  async function enterCall() {
    setErrorMessage(null);
    const [access] = await Promise.all([
      getCallAccess(appointment.id).unwrap(),
      role === 'patient' &&
        confirmLocation({ id: appointment.id, location }).unwrap(),
    ]);
    // A user who went back during the requests no longer expects the camera to start.
    if (navigation.isFocused()) {
      startCall({ appointment, access, ...devices });
    }
  }

  const [join, isJoining] = useAction(enterCall, error =>
    setErrorMessage(getErrorMessage(error)),
  );

  return (
    <>
      <ErrorBanner message={errorMessage} />
      <JoinButton
        appointment={appointment}
        isLoading={isJoining}
        onPress={join}
        {...(label && { label, icon: undefined })}
      />
    </>
  );
}
