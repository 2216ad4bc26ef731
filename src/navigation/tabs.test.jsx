import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildSafetyAlert } from '../../test/factories/checkIns';
import { buildClinicianUser } from '../../test/factories/session';
import { inMemoryServer } from '../../test/inMemoryServer';
import { renderScreen } from '../../test/renderScreen';
import { queueSelfHarmAnswer } from '../store/selfHarmAnswerQueue';
import { ClinicianTabs, PatientTabs } from './tabs';

jest.useFakeTimers();

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

test.each([
  ['ios', 'button', 'Home, tab, 1 of 5'],
  ['android', 'tab', 'Home'],
])('on %s a tab is a %s named "%s"', async (platform, role, name) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await renderScreen(PatientTabs);

  expect(
    await screen.findByRole(role, { name, selected: true }),
  ).toBeOnTheScreen();
});

test('the Schedule tab counts the open safety alerts', async () => {
  inMemoryServer.setResponse('GET /safety-alerts', [buildSafetyAlert()]);

  await renderScreen(ClinicianTabs, { user: buildClinicianUser() });

  expect(
    await screen.findByRole('button', { name: /^Schedule, 1 new/ }),
  ).toBeOnTheScreen();
});

test('Home reports an unsent self-harm answer even if it fails to load', async () => {
  inMemoryServer.failNextRequest('GET /home');
  const { store } = await renderScreen(PatientTabs);
  await screen.findByRole('button', { name: 'Retry' });

  act(() =>
    store.dispatch(
      queueSelfHarmAnswer({
        attemptId: 'attempt-1',
        kind: 'weekly',
        answer: 1,
      }),
    ),
  );

  expect(
    await screen.findByText('Your answer is not sent yet'),
  ).toBeOnTheScreen();
});
