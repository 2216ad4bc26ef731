import { act, screen } from '@testing-library/react-native';

import { CallProvider } from '../src/screens/visit/CallProvider';
import { VisitRoomScreen } from '../src/screens/visit/VisitRoomScreen';
import { buildVisitRoom } from './factories/visits';
import { inMemoryServer } from './inMemoryServer';
import { pressButton } from './interactions';
import { renderScreen } from './renderScreen';
import { startTestCall } from './startTestCall';

function VisitRoom(screenProps) {
  return (
    <CallProvider>
      <VisitRoomScreen {...screenProps} />
    </CallProvider>
  );
}

/** `room` overrides the default room. Other options go to renderScreen. */
export function renderVisitRoom({ room, ...options } = {}) {
  inMemoryServer.setResponse(
    'GET /appointments/{appointmentId}/room',
    buildVisitRoom(room),
  );
  return renderScreen(VisitRoom, {
    params: { id: 'appointment-1' },
    ...options,
  });
}

/** Joins the visit and waits alone. */
export async function renderWaitingCall(options) {
  const result = await renderVisitRoom(options);
  await pressButton(/^(Join|Rejoin) /);
  await screen.findByText(/^Waiting for|^Sorry for the wait/);
  return result;
}

/** Joins the visit, then has the other participant join from the returned `peer` phone. */
export async function renderConnectedCall(options = {}) {
  const result = await renderWaitingCall(options);
  const isOfferer = options.user?.role !== 'clinician';
  const peer = await act(async () =>
    startTestCall(result.services.signalling, { isOfferer }),
  );
  await screen.findByLabelText(/^Video of/);
  return { ...result, peer };
}
