import { act, screen } from '@testing-library/react-native';

import { inMemoryServer } from '../../../test/inMemoryServer';
import { fillField, pressButton } from '../../../test/interactions';
import { renderSignedOutScreen } from '../../../test/renderSignedOutScreen';
import { SignInCodeScreen } from './SignInCodeScreen';

const VERIFY_ROUTE = 'POST /auth/code/verify';

function renderCodeScreen(options) {
  return renderSignedOutScreen(SignInCodeScreen, {
    params: { email: 'maya@example.com', isPasswordReset: false },
    ...options,
  });
}

afterEach(() => jest.useRealTimers());

test('signs in as soon as the code is complete', async () => {
  const { expectSignedIn } = await renderCodeScreen();

  await fillField('6-digit code', '482 913');

  await expectSignedIn();
});

test('does not send a complete code while offline', async () => {
  await renderCodeScreen({ isOffline: true });

  await fillField('6-digit code', '482913');

  expect(screen.getByRole('button', { name: 'Sign in' })).not.toBeBusy();
});

test('disables Sign in for an incomplete code', async () => {
  await renderCodeScreen();

  await fillField('6-digit code', '48291');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

test('explains an incorrect code', async () => {
  inMemoryServer.failNextRequest(VERIFY_ROUTE, {
    status: 400,
    code: 'incorrect_code',
  });
  await renderCodeScreen();

  await fillField('6-digit code', '111111');

  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
});

test('keeps the code for a retry after a network error', async () => {
  inMemoryServer.failNextRequest(VERIFY_ROUTE);
  const { expectSignedIn } = await renderCodeScreen();
  await fillField('6-digit code', '482913');
  await screen.findByText(/Check your connection/);

  await pressButton('Sign in');

  await expectSignedIn();
});

test('counts down before offering a new code', async () => {
  await renderCodeScreen();

  expect(
    await screen.findByRole('button', { name: /Send a new code in 0:\d\d/ }),
  ).toBeDisabled();
});

test('sends a new code after 45 seconds', async () => {
  jest.useFakeTimers();
  await renderCodeScreen();
  await act(() => jest.advanceTimersByTimeAsync(45000));

  await pressButton('Send a new code');

  expect(await screen.findByText('We sent a new code')).toBeOnTheScreen();
});

test('adds the date of birth when the server requires it', async () => {
  inMemoryServer.failNextRequest(VERIFY_ROUTE, {
    status: 422,
    code: 'dob_required',
  });
  const { expectSignedIn } = await renderCodeScreen();
  await fillField('6-digit code', '482913');

  await fillField('Date of birth', '07/01/1991');
  await pressButton('Continue');

  await expectSignedIn();
  expect(inMemoryServer.getRequests(VERIFY_ROUTE)[1].body).toMatchObject({
    code: '482913',
    dob: '1991-07-01',
  });
});

test('offers the practice’s phone number to someone who does not own the account', async () => {
  inMemoryServer.failNextRequest(VERIFY_ROUTE, {
    status: 422,
    code: 'dob_required',
  });
  await renderCodeScreen();
  await fillField('6-digit code', '482913');

  await pressButton('This isn’t my account');

  expect(await screen.findByText('(518) 555-0142')).toBeOnTheScreen();
});
