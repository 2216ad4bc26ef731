import { createTestStore } from '../../test/createTestStore';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { inMemoryServer } from '../../test/inMemoryServer';
import { selectSessionStatus } from './sessionSlice';
import { signOut } from './sessionThunks';

test('the session is restored when only the first keychain read rejects', async () => {
  const services = createFakeServices();
  services.secureStorage.getItem.mockRejectedValueOnce(
    new Error('Keychain is busy.'),
  );

  const { store } = await createTestStore({ services });

  expect(selectSessionStatus(store.getState())).toBe('signedIn');
});

test('a keychain that keeps rejecting is not a sign-out', async () => {
  const services = createFakeServices();
  services.secureStorage.getItem.mockRejectedValue(
    new Error('Keychain is busy.'),
  );

  const { store } = await createTestStore({ services });

  expect(selectSessionStatus(store.getState())).toBe('restoreFailed');
});

test('sign-out revokes the session on the server', async () => {
  const { store } = await createTestStore();

  await store.dispatch(signOut());

  expect(inMemoryServer.getRequests('POST /auth/logout')).toHaveLength(1);
});

test('sign-out without a connection survives a restart', async () => {
  const { store, services } = await createTestStore();
  inMemoryServer.failNextRequest('POST /auth/logout');
  await store.dispatch(signOut());

  const { store: restartedStore } = await createTestStore({
    services,
    user: null,
  });

  expect(selectSessionStatus(restartedStore.getState())).toBe('signedOut');
});

test('sign-out deletes downloaded files', async () => {
  const { store, services } = await createTestStore();
  services.files.deleteDownloads = jest.fn();

  await store.dispatch(signOut());

  expect(services.files.deleteDownloads).toHaveBeenCalled();
});
