import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createTestStore } from '../../../test/createTestStore';
import {
  buildClinicianUser,
  buildTokens,
  buildUser,
} from '../../../test/factories/session';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { pressButton, pressControl } from '../../../test/interactions';
import { AppProviders } from '../../AppProviders';
import { selectUser } from '../../store/sessionSlice';
import { startSession } from '../../store/sessionThunks';
import { AppLockRow } from '../settings/AppLockRow';
import { AppLock } from './AppLock';

const LOCKED_TEXT = 'Fernwell is locked';
const CONTENT_TEXT = 'App lock';

let services;

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
  services = createFakeServices();
  services.deviceLock.isAvailable.mockResolvedValue(true);
  services.deviceLock.authenticate.mockResolvedValue(false);
});

async function launchApp(user) {
  const { store } = await createTestStore({ user, services });
  await mountApp(store);
  return store;
}

async function mountApp(store) {
  render(
    <AppProviders services={services} store={store}>
      <AppLock>
        <AppLockRow />
      </AppLock>
    </AppProviders>,
  );
  await screen.findByText(CONTENT_TEXT, { includeHiddenElements: true });
}

async function launchUnlockedApp() {
  services.deviceLock.authenticate.mockResolvedValueOnce(true);
  const store = await launchApp(buildClinicianUser());
  await screen.findByText(CONTENT_TEXT);
  return store;
}

async function changeAppState(appState, now) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(now);
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(appState),
    ),
  );
  clock.mockRestore();
}

async function leaveAndReturn(elapsedMs) {
  const now = Date.now();
  await changeAppState('background', now);
  await changeAppState('active', now + elapsedMs);
}

test('a clinician’s app starts locked, with its content hidden', async () => {
  await launchApp(buildClinicianUser());

  expect(screen.getByText(LOCKED_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText(CONTENT_TEXT)).not.toBeOnTheScreen();
});

test('an Android activity that is recreated after a minute shows the lock screen', async () => {
  const store = await launchUnlockedApp();
  await changeAppState('background', Date.now() - 60000);
  screen.unmount();

  await mountApp(store);

  expect(await screen.findByText(LOCKED_TEXT)).toBeOnTheScreen();
});

test('a patient’s app starts unlocked', async () => {
  await launchApp(buildUser());

  expect(screen.getByText(CONTENT_TEXT)).toBeOnTheScreen();
});

test('a patient who turns the lock on is locked at the next launch', async () => {
  await launchApp(buildUser());
  services.deviceLock.authenticate.mockResolvedValueOnce(true);
  await pressControl('switch', /App lock/);
  screen.unmount();

  await launchApp(buildUser());

  expect(screen.getByText(LOCKED_TEXT)).toBeOnTheScreen();
});

test('the lock cannot be turned off without authenticating', async () => {
  await launchUnlockedApp();

  await pressControl('switch', /App lock/);

  expect(screen.getByRole('switch')).toBeChecked();
});

test('signing in does not lock', async () => {
  const store = await launchApp(null);

  await act(() =>
    store.dispatch(
      startSession({ ...buildTokens(), user: buildClinicianUser() }),
    ),
  );

  expect(
    await screen.findByRole('switch', { checked: true }),
  ).toBeOnTheScreen();
});

test('the crisis line is reachable while locked', async () => {
  await launchApp(buildClinicianUser());

  expect(screen.getByRole('button', { name: 'Call 988' })).toBeEnabled();
});

test('a cancelled prompt is not repeated when the app becomes active again', async () => {
  await launchApp(buildClinicianUser());

  await leaveAndReturn(1000);

  expect(services.deviceLock.authenticate).toHaveBeenCalledTimes(1);
});

test('a failed prompt is explained', async () => {
  services.deviceLock.authenticate.mockRejectedValue({
    code: 'E_BIOMETRIC_LOCKOUT',
  });

  await launchApp(buildClinicianUser());

  expect(
    await screen.findByText(/couldn’t confirm it’s you/),
  ).toBeOnTheScreen();
});

test('a locked user can sign out', async () => {
  const store = await launchApp(buildClinicianUser());
  await pressButton('Sign out');

  await pressButton('Sign out now');

  await screen.findByText(CONTENT_TEXT);
  expect(selectUser(store.getState())).toBeNull();
});

test('a phone without a passcode is never locked', async () => {
  services.deviceLock.isAvailable.mockResolvedValue(false);

  await launchApp(buildClinicianUser());

  expect(screen.getByText(/First set up a passcode/)).toBeOnTheScreen();
});

test('a phone whose passcode was removed while locked can unlock', async () => {
  await launchApp(buildClinicianUser());
  services.deviceLock.isAvailable.mockResolvedValue(false);

  await pressButton('Unlock');

  expect(await screen.findByText(CONTENT_TEXT)).toBeOnTheScreen();
});

test.each([
  [59000, CONTENT_TEXT],
  [60000, LOCKED_TEXT],
  [-1000, LOCKED_TEXT],
])(
  'after %d ms in the background, shows "%s"',
  async (elapsedMs, expectedText) => {
    await launchUnlockedApp();

    await leaveAndReturn(elapsedMs);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('content is hidden in the background', async () => {
  await launchUnlockedApp();

  await changeAppState('background', Date.now());

  expect(screen.queryByText(CONTENT_TEXT)).not.toBeOnTheScreen();
});

test('locking keeps the content mounted', async () => {
  await launchUnlockedApp();
  const content = screen.getByText(CONTENT_TEXT);

  await leaveAndReturn(60000);

  expect(content).toBeOnTheScreen();
});
