import { screen, userEvent } from '@testing-library/react-native';

import { buildPage } from '../../../test/factories/buildPage';
import {
  buildClinicianMessage,
  buildMessage,
  buildThread,
} from '../../../test/factories/messages';
import { buildClinicianUser } from '../../../test/factories/session';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { renderScreen } from '../../../test/renderScreen';
import { InboxScreen } from './InboxScreen';

function renderInbox(threads) {
  inMemoryServer.setResponse('GET /threads', buildPage(threads));
  return renderScreen(InboxScreen, { user: buildClinicianUser() });
}

test('shows that a thread is unread and needs a reply', async () => {
  await renderInbox([
    buildThread({
      lastMessage: buildMessage(),
      unreadCount: 2,
      awaitingReplySince: '2027-01-05T21:12:00Z',
    }),
  ]);

  expect(await screen.findByText('2 new')).toBeOnTheScreen();
  expect(screen.getByText('Needs reply')).toBeOnTheScreen();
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

  await userEvent.press(
    await screen.findByRole('button', { name: 'Find a patient' }),
  );

  expect(onNavigate).toHaveBeenCalledWith('Patients', undefined);
});
