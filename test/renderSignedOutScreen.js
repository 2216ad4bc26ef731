import { waitFor } from '@testing-library/react-native';

import { accountRoutes } from '../src/navigation/routes/accountRoutes';
import { selectUser } from '../src/store/sessionSlice';
import { renderScreen } from './renderScreen';

/** Renders `component` without a session, among the other signed-out routes. */
export async function renderSignedOutScreen(component, options) {
  const { store } = await renderScreen(component, {
    user: null,
    routes: accountRoutes.signedOut,
    ...options,
  });

  return {
    expectSignedIn: () =>
      waitFor(() => expect(selectUser(store.getState())).not.toBeNull()),
  };
}
