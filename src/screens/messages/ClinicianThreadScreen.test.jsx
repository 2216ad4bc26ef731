import { screen } from '@testing-library/react-native';

import { buildPage } from '../../../test/factories/buildPage';
import { buildMessage, buildThread } from '../../../test/factories/messages';
import { buildClinicianUser } from '../../../test/factories/session';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { ClinicianThreadScreen } from './ClinicianThreadScreen';

function renderThread() {
  return renderScreen(ClinicianThreadScreen, {
    user: buildClinicianUser(),
    params: { patientId: 'patient-1' },
  });
}

test('tells the patient’s messages from those of staff', async () => {
  const staffMessage = buildMessage({
    id: 'message-2',
    senderId: 'staff-1',
    senderRole: 'staff',
  });
  inMemoryServer.setResponse(
    'GET /threads/{patientId}/messages',
    buildPage([staffMessage, buildMessage()]),
  );

  await renderThread();

  expect(await screen.findByText('Maya · 4:12 PM')).toBeOnTheScreen();
  expect(screen.getByText('Care team · 4:12 PM')).toBeOnTheScreen();
});

test('"Mark as done" resolves the thread', async () => {
  inMemoryServer.setResponse(
    'GET /threads/{patientId}',
    buildThread({ awaitingReplySince: '2027-01-05T21:12:00Z' }),
  );
  await renderThread();

  await pressButton('Mark as done');

  expect(await screen.findByText('Marked as done')).toBeOnTheScreen();
  expect(
    inMemoryServer.getRequests('POST /threads/{patientId}/resolve'),
  ).toHaveLength(1);
});

test('the thread of a transferred patient is not available', async () => {
  inMemoryServer.failNextRequest('GET /threads/{patientId}', {
    status: 404,
    code: 'not_found',
  });

  await renderThread();

  expect(await screen.findByText('This is not available')).toBeOnTheScreen();
});
