import { screen } from '@testing-library/react-native';

import { pressButton } from '../../test/interactions';
import { renderScreen } from '../../test/renderScreen';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

let shouldThrow;

function Content() {
  if (shouldThrow) {
    throw new Error('Render failed.');
  }
  return <Text>Recovered content</Text>;
}

beforeEach(async () => {
  shouldThrow = true;
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderScreen(function Subject() {
    return (
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    );
  });
});

afterEach(() => jest.restoreAllMocks());

test('crisis lines stay reachable after a render error', () => {
  expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
});

test('"Back to start" mounts the content again', async () => {
  shouldThrow = false;

  await pressButton('Back to start');

  expect(screen.getByText('Recovered content')).toBeOnTheScreen();
});
