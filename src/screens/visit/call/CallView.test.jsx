import { act, screen } from '@testing-library/react-native';

import { addMinutes } from '../../../../test/factories/appointments';
import { buildClinicianUser } from '../../../../test/factories/session';
import {
  buildVisitLocation,
  buildVisitRoom,
} from '../../../../test/factories/visits';
import { inMemoryServer } from '../../../../test/inMemoryServer';
import { pressButton } from '../../../../test/interactions';
import {
  renderConnectedCall,
  renderVisitRoom,
  renderWaitingCall,
} from '../../../../test/renderVisitRoom';
import { navigationContainer } from '../../../navigation/navigationContainer';

test('shows that the peer is muted', async () => {
  const { peer } = await renderConnectedCall();

  await act(() => peer.call.setMicrophoneOn(false));

  expect(screen.getByText('Dr. Okafor is muted')).toBeOnTheScreen();
});

test('shows that the peer’s camera is off', async () => {
  const { peer } = await renderConnectedCall();

  await act(() => peer.call.setCameraOn(false));

  expect(screen.getByText('Dr. Okafor’s camera is off')).toBeOnTheScreen();
});

test('offers audio-only on a poor connection', async () => {
  const { services, peer } = await renderConnectedCall();
  services.webrtc.connections[0].stats = [
    { type: 'remote-inbound-rtp', kind: 'audio', fractionLost: 0.3 },
  ];

  await pressButton('Use audio only');

  expect(peer.call.getState().peerMedia.isAudioOnly).toBe(true);
});

test('says that the visit is still open while offline', async () => {
  const { services } = await renderConnectedCall();

  await act(async () => services.network.setConnected(false));

  expect(
    screen.getByText(/We’ll reconnect you as soon as you’re back online/),
  ).toBeOnTheScreen();
});

test('offers Retry while the socket is unreachable', async () => {
  const { services } = await renderVisitRoom();
  services.signalling.isReachable = false;

  await pressButton('Join visit');

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});

test('routes audio to the earpiece when the speaker is turned off', async () => {
  const { services } = await renderWaitingCall();

  await pressButton('Turn speaker off');

  expect(services.callAudio.setSpeakerOn).toHaveBeenCalledWith(false);
});

test('shows the steps to enable a camera that does not start', async () => {
  const { services } = await renderWaitingCall();
  await pressButton('Turn camera off');
  services.webrtc.deniedKinds.add('video');

  await pressButton('Turn camera on');

  expect(await screen.findByText('Turn on Camera.')).toBeOnTheScreen();
});

test('asks before Back leaves the visit', async () => {
  await renderWaitingCall();

  await act(async () => navigationContainer.goBack());

  expect(
    screen.getByRole('heading', { name: 'Leave the visit?' }),
  ).toBeOnTheScreen();
});

test('can be rejoined after leaving', async () => {
  await renderWaitingCall();
  await pressButton('Leave');
  await pressButton('Leave visit');

  await pressButton('Rejoin visit');

  expect(
    await screen.findByRole('button', { name: 'Join visit' }),
  ).toBeEnabled();
});

test('tells a waiting patient that the visit was moved', async () => {
  const { services } = await renderWaitingCall();

  await act(() =>
    services.signalling.sockets[0].receive('end', { reason: 'join_too_early' }),
  );

  expect(screen.getByText(/^The new time is .*[AP]M/)).toBeOnTheScreen();
});

test('does not offer the care team before careTeamOfferAt', async () => {
  await renderWaitingCall({ room: { careTeamOfferAt: addMinutes(1) } });

  expect(
    screen.queryByRole('button', { name: 'Contact care team' }),
  ).toBeNull();
});

test('offers the care team from careTeamOfferAt', async () => {
  const { onNavigate } = await renderWaitingCall({
    room: { careTeamOfferAt: addMinutes(0) },
  });

  await pressButton('Contact care team');

  expect(onNavigate).toHaveBeenCalledWith('Messages', {
    draft: expect.stringContaining('I’m waiting'),
  });
});

describe('for a clinician', () => {
  const user = buildClinicianUser();

  test('shows where the patient is and whom to call', async () => {
    const location = buildVisitLocation({
      streetAddress: '12 Birch Lane',
      emergencyContactName: 'Ana Reyes',
      emergencyContactPhone: '+15185550123',
    });
    await renderWaitingCall({ user, room: { location } });

    await pressButton('Patient');

    expect(screen.getByText('12 Birch Lane')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Call (518) 555-0117' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Ana Reyes (518) 555-0123')).toBeOnTheScreen();
  });

  test('replaces the patient sheet with the confirmation of an outcome', async () => {
    await renderConnectedCall({
      user,
      room: { appointment: { status: 'in_progress' } },
    });
    await pressButton('Patient');

    await pressButton('End visit');
    await screen.findByRole('heading', { name: 'End this visit?' });

    expect(
      screen.queryByRole('button', { name: 'Call (518) 555-0117' }),
    ).toBeNull();
  });

  test('ending the visit closes the call without an end event from the socket', async () => {
    await renderConnectedCall({
      user,
      room: { appointment: { status: 'in_progress' } },
    });
    const completedRoom = buildVisitRoom({
      appointment: { status: 'completed' },
    });
    inMemoryServer.setResponse(
      'GET /appointments/{appointmentId}/room',
      completedRoom,
    );

    await pressButton('Leave');
    await pressButton('End visit');

    expect(
      await screen.findByRole('heading', { name: 'Visit completed' }),
    ).toBeOnTheScreen();
  });
});
