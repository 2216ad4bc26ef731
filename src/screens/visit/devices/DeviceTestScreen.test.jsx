import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../../test/renderScreen';
import { pressButton } from '../../../../test/interactions';
import { CallProvider } from '../CallProvider';
import { DeviceTestScreen } from './DeviceTestScreen';

function DeviceTest(screenProps) {
  return (
    <CallProvider>
      <DeviceTestScreen {...screenProps} />
    </CallProvider>
  );
}

async function renderDeviceTest() {
  const { services } = await renderScreen(DeviceTest);
  await screen.findByText('You’re online');
  return services;
}

test('confirms the microphone once it picks up sound', async () => {
  const { webrtc } = await renderDeviceTest();

  webrtc.connections[0].stats = [{ type: 'media-source', audioLevel: 0.2 }];

  expect(await screen.findByText('It picks up sound')).toBeOnTheScreen();
});

test('stops the test sound by itself', async () => {
  const { callAudio } = await renderDeviceTest();

  await pressButton('Play a sound');
  await screen.findByRole('button', { name: 'Play a sound' });

  expect(callAudio.stopTestSound).toHaveBeenCalledTimes(1);
});

test('releases the microphone when closed', async () => {
  const { webrtc } = await renderDeviceTest();

  await pressButton('Done');

  expect(webrtc.streams).toMatchObject([{ isReleased: true }]);
});
