import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTestStore } from '../../test/createTestStore';
import { buildUser } from '../../test/factories/session';
import { inMemoryServer } from '../../test/inMemoryServer';
import { api } from '../api/api';
import { notificationsApi } from '../api/notificationsApi';
import { practiceApi } from '../api/practiceApi';
import { localValueChanged, selectLocalValue } from './localValuesSlice';
import { selectSessionStatus } from './sessionSlice';
import { refreshAccessToken, signOut } from './sessionThunks';

const DRAFT = 'Sertraline question from Nguyễn Thị Ánh 😊';
const selectPractice = practiceApi.endpoints.getPractice.select();
const getDraft = store => selectLocalValue(store.getState(), 'draft');

// The storage mocks resolve in microtasks, so one macrotask drains the write queue.
const flushWrites = () => new Promise(resolve => setTimeout(resolve));

async function createStoreWithCache() {
  const { store, services } = await createTestStore();
  await store.dispatch(practiceApi.endpoints.getPractice.initiate());
  store.dispatch(localValueChanged({ name: 'draft', value: DRAFT }));
  await flushWrites();
  return { store, services };
}

async function restartApp(services, user = null) {
  return (await createTestStore({ services, user })).store;
}

async function readStorage() {
  return AsyncStorage.getMany(await AsyncStorage.getAllKeys());
}

test('a persisted query is restored with the time at which it was fetched', async () => {
  const { store, services } = await createStoreWithCache();
  const { data, fulfilledTimeStamp } = selectPractice(store.getState());

  const restartedStore = await restartApp(services);

  expect(selectPractice(restartedStore.getState())).toMatchObject({
    data,
    fulfilledTimeStamp,
  });
});

test('a query that was invalidated off screen is read from storage during an outage', async () => {
  const { initiate, select } = notificationsApi.endpoints.getNotifications;
  const { store } = await createTestStore();
  const { data } = await store.dispatch(
    initiate(undefined, { subscribe: false }),
  );
  store.dispatch(api.util.invalidateTags(['Notifications']));
  inMemoryServer.failNextRequest('GET /notifications');

  await store.dispatch(initiate());
  await flushWrites();

  expect(select()(store.getState())).toMatchObject({ data, isError: true });
});

test('a query that the server now refuses is erased from storage', async () => {
  const { store, services } = await createStoreWithCache();
  inMemoryServer.failNextRequest('GET /practice', { status: 404 });

  await store.dispatch(practiceApi.endpoints.getPractice.initiate());
  await flushWrites();

  const restartedStore = await restartApp(services);
  expect(selectPractice(restartedStore.getState()).data).toBeUndefined();
});

test('a draft with non-ASCII text is restored', async () => {
  const { services } = await createStoreWithCache();

  expect(getDraft(await restartApp(services))).toBe(DRAFT);
});

test('AsyncStorage holds no plain text', async () => {
  await createStoreWithCache();

  const storedValues = Object.values(await readStorage());
  const decodedValues = storedValues.map(value =>
    Buffer.from(value.slice(3), 'base64').toString(),
  );

  expect(storedValues).toHaveLength(2);
  expect([...storedValues, ...decodedValues].join()).not.toMatch(
    /Sertraline|care@/,
  );
});

test('AsyncStorage keys do not reveal what is stored', async () => {
  await createStoreWithCache();

  expect((await AsyncStorage.getAllKeys()).join()).not.toMatch(
    /draft|getPractice/,
  );
});

test('a removed draft is not restored', async () => {
  const { store, services } = await createStoreWithCache();

  store.dispatch(localValueChanged({ name: 'draft', value: undefined }));
  await flushWrites();

  expect(getDraft(await restartApp(services))).toBeUndefined();
});

test('another user of the phone reads none of the cache', async () => {
  const { services } = await createStoreWithCache();

  expect(
    getDraft(await restartApp(services, buildUser({ id: 'patient-2' }))),
  ).toBeUndefined();
});

test('a corrupt cache is a miss that keeps the session', async () => {
  const { services } = await createStoreWithCache();
  for (const key of await AsyncStorage.getAllKeys()) {
    await AsyncStorage.setItem(key, 'v1:corrupt');
  }

  const store = await restartApp(services);

  expect([selectSessionStatus(store.getState()), getDraft(store)]).toEqual([
    'signedIn',
    undefined,
  ]);
});

test('a rejected read of the encryption key does not replace the key', async () => {
  const { services } = await createStoreWithCache();
  const { secureStorage } = services;
  const getItem = name =>
    name === 'storageKey'
      ? Promise.reject(new Error('Keychain is busy.'))
      : secureStorage.getItem(name);
  await restartApp({
    ...services,
    secureStorage: { ...secureStorage, getItem },
  });

  expect(getDraft(await restartApp(services))).toBe(DRAFT);
});

test('sign-out erases the cache', async () => {
  const { store } = await createStoreWithCache();

  await store.dispatch(signOut());
  await flushWrites();

  expect(await readStorage()).toEqual({});
});

test('sign-out erases the encryption key', async () => {
  const { store, services } = await createStoreWithCache();

  await store.dispatch(signOut());
  await flushWrites();

  expect(await services.secureStorage.getItem('storageKey')).toBeNull();
});

test('a refused refresh erases the cache', async () => {
  const { store } = await createStoreWithCache();
  inMemoryServer.failNextRequest('POST /auth/refresh', { status: 401 });

  await Promise.allSettled([store.dispatch(refreshAccessToken())]);
  await flushWrites();

  expect(await readStorage()).toEqual({});
  expect(store.getState().api.queries).toEqual({});
});
