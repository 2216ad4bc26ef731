import { screen, waitFor } from '@testing-library/react-native';

import { buildPage } from '../../../test/factories/buildPage';
import { buildNotification } from '../../../test/factories/notifications';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { pressButton, waitForRequest } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { NotificationsScreen } from './NotificationsScreen';

const UNREAD_RESULT = { name: /^Unread, You have a new result/ };

function setUnreadResult() {
  inMemoryServer.setResponse(
    'GET /notifications',
    buildPage([buildNotification()]),
  );
  inMemoryServer.setResponse('GET /notifications/unread-count', { count: 1 });
}

test('shows the empty state', async () => {
  await renderScreen(NotificationsScreen);

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});

test('a row opens its target', async () => {
  setUnreadResult();
  const { onNavigate } = await renderScreen(NotificationsScreen);

  await pressButton(UNREAD_RESULT.name);

  expect(onNavigate).toHaveBeenCalledWith('LabResult', { id: 'lab-1' });
});

test('opening a row marks its target read', async () => {
  setUnreadResult();
  await renderScreen(NotificationsScreen);

  await pressButton(UNREAD_RESULT.name);

  const { body } = await waitForRequest('POST /notifications/read');
  expect(body).toEqual({ type: 'lab', id: 'lab-1' });
});

test('"Mark all as read" clears the unread state', async () => {
  setUnreadResult();
  await renderScreen(NotificationsScreen);
  await screen.findByRole('button', UNREAD_RESULT);
  inMemoryServer.setResponse(
    'GET /notifications',
    buildPage([buildNotification({ readAt: '2027-01-05T15:00:00Z' })]),
  );

  await pressButton('Mark all as read');

  await waitFor(() =>
    expect(screen.queryByRole('button', UNREAD_RESULT)).not.toBeOnTheScreen(),
  );
});
