import { AccessibilityInfo } from 'react-native';

import { renderScreen } from '../../test/renderScreen';
import { ConnectionNotice } from './ConnectionNotice';
import { ErrorBanner } from './ErrorBanner';
import { ErrorState } from './ErrorState';
import { TextField } from './forms/TextField';
import { SectionQueryState } from './SectionQueryState';

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test.each([
  {
    state: 'a field error',
    element: <TextField label="Email" error="Enter your email address." />,
    expected: 'Enter your email address.',
  },
  {
    state: 'a failed submission',
    element: <ErrorBanner message="Too many tries." />,
    expected: 'Too many tries.',
  },
  {
    state: 'a failed screen',
    element: <ErrorState error={{ status: 500 }} />,
    expected: 'We couldn’t load this',
  },
  {
    state: 'a missing record',
    element: <ErrorState error={{ status: 404 }} />,
    expected: 'This is not available',
  },
  {
    state: 'a failed section',
    element: (
      <SectionQueryState
        query={{ isError: true }}
        errorTitle="We couldn’t load your doses"
      />
    ),
    expected: 'We couldn’t load your doses',
  },
])('the screen reader announces $state', async ({ element, expected }) => {
  await renderScreen(function Subject() {
    return element;
  });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expected,
  );
});

test('the screen reader announces that the phone is offline', async () => {
  await renderScreen(ConnectionNotice, { isOffline: true });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'You’re offline',
  );
});
