import { api } from '../src/api/api';
import { CREDENTIALS_KEY } from '../src/services/credentialStore';
import { createStore } from '../src/store/createStore';
import { restoreSession } from '../src/store/sessionThunks';
import { buildTokens, buildUser } from './factories/session';
import { createFakeServices } from './fakes/createFakeServices';

const stores = [];

// RTK Query's cache timers would keep Jest running.
afterEach(() =>
  stores.splice(0).forEach(store => store.dispatch(api.util.resetApiState())),
);

/**
 * Resolves to `{ store, services }` after a launch with `user` signed in, or signed out if it is null.
 * Passing the `services` of an earlier call simulates a restart on the same phone.
 */
export async function createTestStore({
  user = buildUser(),
  tokens = buildTokens(),
  services = createFakeServices(),
  isOffline = false,
} = {}) {
  if (user) {
    await services.secureStorage.setItem(
      CREDENTIALS_KEY,
      JSON.stringify({ ...tokens, user }),
    );
  }
  services.network.setConnected(!isOffline);
  const store = createStore(services);
  stores.push(store);
  await store.dispatch(restoreSession());
  return { store, services };
}
