import { screen } from '@testing-library/react-native';

import { buildDevice } from '../../../test/factories/devices';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { DevicesScreen } from './DevicesScreen';

test('signs out the chosen device', async () => {
  inMemoryServer.setResponse('GET /account/devices', [
    buildDevice(),
    buildDevice({ id: 'device-2', deviceName: 'Pixel 9', isCurrent: false }),
  ]);
  await renderScreen(DevicesScreen);
  await pressButton('Sign out Pixel 9');

  await pressButton('Sign out now');

  await screen.findByText('Pixel 9 is signed out');
  const [request] = inMemoryServer.getRequests(
    'DELETE /account/devices/{deviceId}',
  );
  expect(request.pathParams).toEqual({ deviceId: 'device-2' });
});

test('says when no other device is signed in', async () => {
  await renderScreen(DevicesScreen);

  expect(await screen.findByText('Just this device')).toBeOnTheScreen();
});

test('labels a device that reported no name', async () => {
  inMemoryServer.setResponse('GET /account/devices', [
    buildDevice({ deviceName: '' }),
  ]);

  await renderScreen(DevicesScreen);

  expect(await screen.findByText('Unnamed device')).toBeOnTheScreen();
});
