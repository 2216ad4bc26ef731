import { screen, userEvent } from '@testing-library/react-native';

import { addMinutes } from '../../../../test/factories/appointments';
import { buildClinicianUser } from '../../../../test/factories/session';
import { buildVisitLocation } from '../../../../test/factories/visits';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { inMemoryServer } from '../../../../test/inMemoryServer';
import { pressButton } from '../../../../test/interactions';
import {
  renderVisitRoom,
  renderWaitingCall,
} from '../../../../test/renderVisitRoom';

const LOCATION_ROUTE = 'PUT /appointments/{appointmentId}/location';

test('says that the clinician is already there', async () => {
  await renderVisitRoom({ room: { isPeerPresent: true } });

  expect(await screen.findByText('Dr. Okafor is here')).toBeOnTheScreen();
});

test('disables Join while it is too early', async () => {
  await renderVisitRoom({ room: { appointment: { start: addMinutes(12) } } });

  expect(
    await screen.findByRole('button', { name: /^Join at/ }),
  ).toBeDisabled();
});

test('disables Join while offline', async () => {
  await renderVisitRoom({ isOffline: true });

  expect(
    await screen.findByRole('button', { name: 'Join visit' }),
  ).toBeDisabled();
});

test.each([
  [{ status: 'completed' }, 'Your visit has ended'],
  [{ status: 'cancelled' }, 'This visit was cancelled'],
  [{ status: 'no_show' }, 'This visit was missed'],
  [{ start: addMinutes(-31) }, 'The time to join has passed'],
])(
  'explains why the visit %j cannot be joined',
  async (appointment, expectedTitle) => {
    await renderVisitRoom({ room: { appointment } });

    expect(
      await screen.findByRole('heading', { name: expectedTitle }),
    ).toBeOnTheScreen();
  },
);

test('shows the note of a cancelled visit', async () => {
  await renderVisitRoom({
    room: {
      appointment: { status: 'cancelled', cancellationNote: 'I am unwell.' },
    },
  });

  expect(await screen.findByText('I am unwell.')).toBeOnTheScreen();
});

test('leads a patient from a cancelled visit to its details', async () => {
  const { onNavigate } = await renderVisitRoom({
    room: { appointment: { status: 'cancelled' } },
  });

  await pressButton('View visit');

  expect(onNavigate).toHaveBeenCalledWith('AppointmentDetail', {
    id: 'appointment-1',
  });
});

test('shows why joining failed', async () => {
  inMemoryServer.failNextRequest('GET /appointments/{appointmentId}/call');
  await renderVisitRoom();

  await pressButton('Join visit');

  expect(await screen.findByText(/We can’t reach Fernwell/)).toBeOnTheScreen();
});

test('a call that was joined muted is kept alive in the background', async () => {
  const { services } = await renderVisitRoom();
  await pressButton('Mute');

  await pressButton('Join visit');
  await screen.findByText('Waiting for Dr. Okafor');

  expect(services.callAudio.keepMicrophoneAlive).toHaveBeenCalled();
});

test('does not open a camera that was turned off', async () => {
  const { services } = await renderVisitRoom();
  await pressButton('Turn camera off');

  await pressButton('Join visit');
  await screen.findByText('Waiting for Dr. Okafor');

  expect(services.webrtc.streams).toMatchObject([{ track: { kind: 'audio' } }]);
});

describe('with the camera denied', () => {
  let services;

  beforeEach(async () => {
    services = createFakeServices();
    services.permissions.setMediaAccess({ hasCamera: false });
    await renderVisitRoom({ services });
    await screen.findByText('Camera access is off');
  });

  test('leads to Settings', async () => {
    await pressButton('Open Settings');

    expect(services.permissions.openSettings).toHaveBeenCalled();
  });

  test('joins without it', async () => {
    await pressButton('Join without camera');

    expect(await screen.findByText('Waiting for Dr. Okafor')).toBeOnTheScreen();
  });
});

describe('the location', () => {
  test('is confirmed by joining, even with no address or contact', async () => {
    await renderWaitingCall();

    expect(inMemoryServer.getRequests(LOCATION_ROUTE)).toMatchObject([
      { body: buildVisitLocation() },
    ]);
  });

  test('shows a rejected phone number beside its field', async () => {
    inMemoryServer.failNextRequest(LOCATION_ROUTE, {
      status: 400,
      code: 'invalid_input',
      fields: { emergencyContactPhone: ['invalid_phone'] },
    });
    await renderVisitRoom();
    await pressButton('Change location');

    await pressButton('Save');

    expect(
      await screen.findByText('Enter a phone number with its area code.'),
    ).toBeOnTheScreen();
  });

  test('keeps typed text when its sheet is closed', async () => {
    await renderVisitRoom();
    await pressButton('Change location');
    await userEvent.paste(
      screen.getByLabelText('Street address and city'),
      '12 Birch Lane',
    );

    await pressButton('Close');
    await pressButton('Change location');

    expect(screen.getByDisplayValue('12 Birch Lane')).toBeOnTheScreen();
  });

  test.each([
    ['Dr. Okafor isn’t licensed in Vermont', undefined],
    ['Maya is in Vermont, outside your licenses', buildClinicianUser()],
  ])('is flagged with "%s"', async (expectedText, user) => {
    await renderVisitRoom({
      user,
      room: { location: buildVisitLocation({ state: 'VT' }) },
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
