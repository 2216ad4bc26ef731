import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildPage } from '../../../test/factories/buildPage';
import { buildNotification } from '../../../test/factories/notifications';
import { inMemoryServer } from '../../../test/inMemoryServer';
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

test('a row opens its target and marks it read', async () => {
  setUnreadResult();
  const { onNavigate } = await renderScreen(NotificationsScreen);

  await userEvent.press(await screen.findByRole('button', UNREAD_RESULT));

  expect(onNavigate).toHaveBeenCalledWith('LabResult', { id: 'lab-1' });
  expect(inMemoryServer.getRequests('POST /notifications/read')).toMatchObject([
    { body: { type: 'lab', id: 'lab-1' } },
  ]);
});

test('"Mark all as read" clears the unread state', async () => {
  setUnreadResult();
  await renderScreen(NotificationsScreen);
  await screen.findByRole('button', UNREAD_RESULT);
  inMemoryServer.setResponse(
    'GET /notifications',
    buildPage([buildNotification({ readAt: '2027-01-05T15:00:00Z' })]),
  );

  await userEvent.press(
    await screen.findByRole('button', { name: 'Mark all as read' }),
  );

  await waitFor(() =>
    expect(screen.queryByRole('button', UNREAD_RESULT)).not.toBeOnTheScreen(),
  );
});
