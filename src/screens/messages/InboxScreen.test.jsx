import { screen, userEvent } from '@testing-library/react-native';

import { buildPage } from '../../../test/factories/buildPage';
import {
  buildClinicianMessage,
  buildMessage,
  buildThread,
} from '../../../test/factories/messages';
import { buildClinicianUser } from '../../../test/factories/session';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { InboxScreen } from './InboxScreen';

function renderInbox(threads) {
  inMemoryServer.setResponse('GET /threads', buildPage(threads));
  return renderScreen(InboxScreen, { user: buildClinicianUser() });
}

test.each([
  [{ unreadCount: 2 }, '2 new'],
  [{ awaitingReplySince: '2027-01-05T21:12:00Z' }, 'Needs reply'],
])('a thread with %j shows "%s"', async (fields, expectedText) => {
  await renderInbox([
    buildThread({ lastMessage: buildMessage(), unreadCount: 0, ...fields }),
  ]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a row opens its thread', async () => {
  const { onNavigate } = await renderInbox([
    buildThread({ lastMessage: buildClinicianMessage(), unreadCount: 0 }),
  ]);

  await userEvent.press(await screen.findByText('You: It usually settles.'));

  expect(onNavigate).toHaveBeenCalledWith('Messages', {
    patientId: 'patient-1',
  });
});

test('the empty state leads to the patient list', async () => {
  const { onNavigate } = await renderInbox([]);

  await pressButton('Find a patient');

  expect(onNavigate).toHaveBeenCalledWith('Patients', undefined);
});
