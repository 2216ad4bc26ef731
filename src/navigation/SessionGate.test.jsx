import { act, screen } from '@testing-library/react-native';

import { buildTokens } from '../../test/factories/session';
import { inMemoryServer } from '../../test/inMemoryServer';
import { renderApp } from '../../test/renderApp';
import { signOut } from '../store/sessionThunks';

jest.useFakeTimers();

const NOTICE = 'You were signed out. Sign in to continue.';

test('a revoked session is explained', async () => {
  inMemoryServer.failNextRequest('POST /auth/refresh', { status: 401 });

  await renderApp({ tokens: buildTokens({ lifetimeSeconds: -1 }) });

  expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
});

test('the user’s own sign-out shows no notice', async () => {
  const { store } = await renderApp();

  await act(() => store.dispatch(signOut()));
  await screen.findByRole('button', { name: 'Sign in' });

  expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen();
});
