import { waitFor } from '@testing-library/react-native';

import { createTestStore } from '../../test/createTestStore';
import { buildTokens, buildUser } from '../../test/factories/session';
import { inMemoryServer } from '../../test/inMemoryServer';
import { waitForRequest } from '../../test/interactions';
import { selectSessionStatus } from '../store/sessionSlice';
import {
  endSession,
  refreshAccessToken,
  startSession,
} from '../store/sessionThunks';
import { appointmentsApi } from './appointmentsApi';

const APPOINTMENT_ROUTE = 'GET /appointments/{appointmentId}';
const REFRESH_ROUTE = 'POST /auth/refresh';
const FIVE_IDS = ['1', '2', '3', '4', '5'];

function fetchAppointment(store, id = '1') {
  return store.dispatch(appointmentsApi.endpoints.getAppointment.initiate(id));
}

function fetchFiveWithRefusedToken(store) {
  FIVE_IDS.forEach(() =>
    inMemoryServer.failNextRequest(APPOINTMENT_ROUTE, { status: 401 }),
  );
  return Promise.all(FIVE_IDS.map(id => fetchAppointment(store, id)));
}

function createStoreWithExpiredToken() {
  return createTestStore({ tokens: buildTokens({ lifetimeSeconds: -60 }) });
}

test('five concurrent 401 responses share one refresh', async () => {
  const { store } = await createTestStore();

  await fetchFiveWithRefusedToken(store);

  expect(inMemoryServer.getRequests(REFRESH_ROUTE)).toHaveLength(1);
});

test('five concurrent 401 responses all succeed on retry', async () => {
  const { store } = await createTestStore();

  const results = await fetchFiveWithRefusedToken(store);

  expect(results.filter(result => result.isSuccess)).toHaveLength(5);
});

test('requests succeed after a lost refresh response', async () => {
  const { store } = await createTestStore();
  inMemoryServer.failNextRequest(REFRESH_ROUTE);
  await fetchFiveWithRefusedToken(store);

  const results = await fetchFiveWithRefusedToken(store);

  expect(results.filter(result => result.isSuccess)).toHaveLength(5);
});

test('an expired access token is replaced before the request', async () => {
  const newTokens = buildTokens();
  inMemoryServer.setResponse(REFRESH_ROUTE, newTokens);
  const { store } = await createStoreWithExpiredToken();

  await fetchAppointment(store);

  expect(inMemoryServer.getRequests(APPOINTMENT_ROUTE)).toMatchObject([
    { headers: { Authorization: `Bearer ${newTokens.access}` } },
  ]);
});

test.each([
  ['a network error', {}],
  ['429', { status: 429 }],
  ['503', { status: 503 }],
])('%s from the refresh keeps the session', async (description, failure) => {
  inMemoryServer.failNextRequest(REFRESH_ROUTE, failure);
  const { store } = await createStoreWithExpiredToken();

  await fetchAppointment(store);

  expect(selectSessionStatus(store.getState())).toBe('signedIn');
});

test('401 from the refresh signs out', async () => {
  inMemoryServer.failNextRequest(REFRESH_ROUTE, { status: 401 });
  const { store } = await createStoreWithExpiredToken();

  await fetchAppointment(store);

  expect(selectSessionStatus(store.getState())).toBe('signedOut');
});

test('a refresh that finishes after sign-out stores no tokens', async () => {
  let finishRefresh;
  inMemoryServer.setResponse(
    REFRESH_ROUTE,
    () => new Promise(resolve => (finishRefresh = resolve)),
  );
  const { store, services } = await createStoreWithExpiredToken();
  const refresh = store.dispatch(refreshAccessToken());
  await waitFor(() => expect(finishRefresh).toBeDefined());
  await store.dispatch(endSession());

  finishRefresh(buildTokens());
  await Promise.allSettled([refresh]);

  expect(await services.secureStorage.getItem('credentials')).toBeNull();
});

test('a refused request is not retried as the next user', async () => {
  let refuseRequest;
  inMemoryServer.failNextRequest(
    APPOINTMENT_ROUTE,
    new Promise(resolve => (refuseRequest = resolve)),
  );
  const { store } = await createTestStore();
  fetchAppointment(store);
  await waitForRequest(APPOINTMENT_ROUTE);
  await store.dispatch(endSession());
  const user = buildUser({ id: 'patient-2' });
  await store.dispatch(startSession({ ...buildTokens(), user }));

  refuseRequest({ status: 401 });
  await new Promise(setImmediate);

  expect(inMemoryServer.getRequests(APPOINTMENT_ROUTE)).toHaveLength(1);
});
