import { AppState } from 'react-native';

import { createTestStore } from '../../test/createTestStore';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { FakeWebSocket } from '../../test/fakes/FakeWebSocket';
import { inMemoryServer } from '../../test/inMemoryServer';
import { homeApi } from '../api/homeApi';
import { createPushGateway } from '../services/push/createPushGateway';
import { startPushGateway } from './notificationThunks';
import { watchDevice } from './watchDevice';

jest.useFakeTimers();

let cleanups;

const getRefetchCount = () =>
  inMemoryServer.getRequests('GET /home').length - 1;

async function changeAppStates(appStates) {
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  appStates.forEach(appState => emitAppState(appState));
  await jest.advanceTimersByTimeAsync(0);
}

async function confirmSubscription() {
  await jest.advanceTimersByTimeAsync(0);
  FakeWebSocket.instances.at(-1).emitFrame({ type: 'ready' });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  global.WebSocket = FakeWebSocket;
  FakeWebSocket.instances = [];
  const services = { ...createFakeServices(), createPushGateway };
  const { store } = await createTestStore({ services });
  cleanups = [
    watchDevice(store, services.network),
    store.dispatch(startPushGateway()),
  ];
  await confirmSubscription();
  await store.dispatch(homeApi.endpoints.getHome.initiate());
});

afterEach(() => cleanups.forEach(cleanup => cleanup()));

test('a resume refetches an open query once', async () => {
  await changeAppStates(['inactive', 'background', 'active']);

  await confirmSubscription();

  expect(getRefetchCount()).toBe(1);
});

test.each([
  ['a resume replaces', ['background', 'active'], true],
  ['a system prompt keeps', ['inactive', 'active'], false],
])('%s the socket', async (_title, appStates, isClosed) => {
  await changeAppStates(appStates);

  expect(FakeWebSocket.instances[0].isClosed).toBe(isClosed);
});
