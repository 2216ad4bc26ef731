import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildAppointment } from '../../test/factories/appointments';
import { buildPage } from '../../test/factories/buildPage';
import {
  buildClinicianUser,
  buildTokens,
  buildUser,
} from '../../test/factories/session';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { inMemoryServer } from '../../test/inMemoryServer';
import { pressButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { endSession, startSession } from '../store/sessionThunks';
import { navigationContainer } from './navigationContainer';

jest.useFakeTimers();

const MESSAGE_PRESS = {
  id: 'notification-1',
  target: { type: 'messages', id: 'patient-1' },
};

let services;

const findComposer = () => screen.findByLabelText('Write a message');
const findHomeTab = () => screen.findByRole('button', { name: /^Home, tab/ });
const signIn = (store, user) =>
  act(() => store.dispatch(startSession({ ...buildTokens(), user })));

function emitLink(url) {
  Linking.addEventListener.mock.calls.forEach(([, listener]) =>
    listener({ url }),
  );
}

beforeEach(() => {
  Linking.addEventListener.mockClear();
  services = createFakeServices();
});

describe('opening a target', () => {
  test('a tap that is also the initial notification opens its target once', async () => {
    services.notifier.initialPress = MESSAGE_PRESS;
    services.notifier.emitPress(MESSAGE_PRESS);

    await renderApp({ services });
    await findComposer();

    expect(
      navigationContainer.getRootState().routes.map(({ name }) => name),
    ).toEqual(['Tabs', 'Messages']);
    expect(inMemoryServer.getRequests('POST /notifications/read')).toHaveLength(
      1,
    );
  });

  test('a link that launches the app opens its target after sign-in', async () => {
    Linking.getInitialURL.mockReturnValueOnce(
      new Promise(resolve =>
        setTimeout(resolve, 0, 'fernwell://messages/patient-1'),
      ),
    );
    const { store } = await renderApp({ user: null });
    await act(() => jest.advanceTimersByTimeAsync(0));

    await signIn(store, buildUser());

    expect(await findComposer()).toBeOnTheScreen();
  });

  test('a link opens its target while the app is running', async () => {
    await renderApp();
    await findHomeTab();

    await act(async () => emitLink('fernwell://messages/patient-1'));

    expect(await findComposer()).toBeOnTheScreen();
  });

  test('a tap waits until the app is unlocked', async () => {
    services.deviceLock.isAvailable.mockResolvedValue(true);
    services.deviceLock.authenticate.mockResolvedValue(false);
    services.notifier.initialPress = MESSAGE_PRESS;
    await renderApp({ services, user: buildClinicianUser() });
    const unlockButton = await screen.findByRole('button', {
      name: 'Unlock',
      disabled: false,
    });
    expect(navigationContainer.getCurrentRoute().name).toBe('Schedule');

    services.deviceLock.authenticate.mockResolvedValue(true);
    await userEvent.press(unlockButton);

    expect(await findComposer()).toBeOnTheScreen();
  });

  test('a tap on the previous user’s notification shows "not available"', async () => {
    const { store } = await renderApp({ services });
    await findHomeTab();
    await act(() => store.dispatch(endSession()));
    const nextUser = buildUser({ id: 'patient-2' });
    inMemoryServer.setResponse('GET /account', nextUser);
    await signIn(store, nextUser);

    await act(async () => services.notifier.emitPress(MESSAGE_PRESS));

    expect(await screen.findByText('This is not available')).toBeOnTheScreen();
  });
});

test('a changed topic updates the open screen', async () => {
  await renderApp({ services });
  await screen.findByRole('button', { name: 'Notifications' });
  inMemoryServer.setResponse('GET /notifications/unread-count', { count: 2 });

  await act(async () => services.pushGateway.emitChange(['Notifications']));

  expect(
    await screen.findByRole('button', { name: 'Notifications, 2 new' }),
  ).toBeOnTheScreen();
});

describe('permission sheet', () => {
  beforeEach(() => {
    services.notifier.isGranted = false;
  });

  test('a patient is asked only once a visit is booked', async () => {
    inMemoryServer.setResponse('GET /appointments', buildPage());
    await renderApp({ services });
    await findHomeTab();
    expect(screen.queryByText('Turn on notifications')).not.toBeOnTheScreen();

    inMemoryServer.setResponse(
      'GET /appointments',
      buildPage([buildAppointment()]),
    );
    await act(async () => services.pushGateway.emitChange(['Appointments']));

    expect(
      await screen.findByText('Get a reminder before your visit'),
    ).toBeOnTheScreen();
  });

  test('a clinician who accepts gets the system’s prompt', async () => {
    await renderApp({ services, user: buildClinicianUser() });

    await pressButton('Turn on notifications');

    expect(services.notifier.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('"Not now" closes the sheet without the system’s prompt', async () => {
    await renderApp({ services, user: buildClinicianUser() });

    await pressButton('Not now');

    await waitFor(() =>
      expect(screen.queryByText('Not now')).not.toBeOnTheScreen(),
    );
    expect(services.notifier.requestPermission).not.toHaveBeenCalled();
  });
});
