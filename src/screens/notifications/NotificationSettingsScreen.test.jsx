import { act, screen, userEvent } from '@testing-library/react-native';

import { inMemoryServer } from '../../../test/inMemoryServer';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { permissionChecked } from '../../store/notificationsSlice';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const findRefillsSwitch = () =>
  screen.findByRole('switch', { name: /Refills/ });

test('a switch saves only its own preference', async () => {
  await renderScreen(NotificationSettingsScreen);

  await userEvent.press(await findRefillsSwitch());

  const [request] = inMemoryServer.getRequests(
    'PATCH /notifications/preferences',
  );
  expect(request.body).toEqual({ refills: false });
});

test('a failed save restores the switch', async () => {
  inMemoryServer.failNextRequest('PATCH /notifications/preferences');
  await renderScreen(NotificationSettingsScreen);

  await userEvent.press(await findRefillsSwitch());
  await screen.findByText(/We can’t reach Fernwell/);

  expect(await findRefillsSwitch()).toBeChecked();
});

test('"Turn on" opens the system’s settings when its prompt is blocked', async () => {
  const { services, store } = await renderScreen(NotificationSettingsScreen);
  await findRefillsSwitch();
  services.notifier.requestPermission.mockResolvedValue(false);
  act(() => store.dispatch(permissionChecked(false)));

  await pressButton('Turn on');

  expect(services.notifier.openSettings).toHaveBeenCalled();
});
