import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { CameraPreview } from './CameraPreview';

jest.mock('react-native-camera-kit', () => ({
  Camera: require('react').lazy(() => new Promise(() => {})),
  CameraType: { Front: 'front' },
}));

test('the screen renders while the camera component loads', () => {
  render(
    <>
      <Text>Get ready</Text>
      <CameraPreview label="Your video" />
    </>,
  );

  expect(screen.getByText('Get ready')).toBeOnTheScreen();
});
