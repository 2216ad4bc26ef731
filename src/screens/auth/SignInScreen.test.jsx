import { screen } from '@testing-library/react-native';

import { inMemoryServer } from '../../../test/inMemoryServer';
import {
  fillField,
  pressButton,
  waitForRequest,
} from '../../../test/interactions';
import { renderSignedOutScreen } from '../../../test/renderSignedOutScreen';
import { SignInScreen } from './SignInScreen';

async function signIn() {
  await fillField('Email', 'maya@example.com');
  await fillField('Password', 'quiet-harbor-42');
  await pressButton('Sign in');
}

async function resetPassword() {
  await fillField('Email', 'maya@example.com');
  await pressButton('Forgot password?');
  await fillField('6-digit code', '482913');
  await fillField('New password', 'amber-meadow-17');
  await pressButton('Save and sign in');
}

test('signs in with a password', async () => {
  const { expectSignedIn } = await renderSignedOutScreen(SignInScreen);

  await signIn();

  await expectSignedIn();
});

test.each([
  [{ status: 401, code: 'invalid_credentials' }, /don’t match/],
  [
    {
      status: 429,
      code: 'too_many_password_attempts',
      headers: { 'retry-after': '700' },
    },
    /again in 12 minutes/,
  ],
  [{}, /Check your connection/],
])('explains the failure %j', async (failure, expectedText) => {
  inMemoryServer.failNextRequest('POST /auth/login', failure);
  await renderSignedOutScreen(SignInScreen);

  await signIn();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('asks for the email before sending a code', async () => {
  await renderSignedOutScreen(SignInScreen);

  await pressButton('Forgot password?');

  expect(
    await screen.findByText('Enter your email address.'),
  ).toBeOnTheScreen();
});

test('sends a code without a password', async () => {
  await renderSignedOutScreen(SignInScreen);
  await fillField('Email', 'maya@example.com');

  await pressButton('Email me a code instead');

  expect(
    await screen.findByText(/code we sent to maya@example.com/),
  ).toBeOnTheScreen();
});

test('stays on the form when the code cannot be sent', async () => {
  inMemoryServer.failNextRequest('POST /auth/code/request', {
    status: 503,
    code: 'email_unavailable',
  });
  await renderSignedOutScreen(SignInScreen);
  await fillField('Email', 'maya@example.com');

  await pressButton('Email me a code instead');

  expect(await screen.findByText(/couldn’t send the email/)).toBeOnTheScreen();
});

test('resets a forgotten password with a code', async () => {
  const { expectSignedIn } = await renderSignedOutScreen(SignInScreen);

  await resetPassword();

  await expectSignedIn();
  const { body } = await waitForRequest('POST /auth/password/reset');
  expect(body).toMatchObject({ code: '482913', password: 'amber-meadow-17' });
});

test('leads back to the code step when the code expires during a reset', async () => {
  inMemoryServer.failNextRequest('POST /auth/password/reset', {
    status: 400,
    code: 'expired_code',
  });
  await renderSignedOutScreen(SignInScreen);
  await resetPassword();

  await pressButton('Get a new code');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});

test('still opens the code step after the limit on codes is reached', async () => {
  inMemoryServer.failNextRequest('POST /auth/code/request', {
    status: 429,
    code: 'too_many_codes',
  });
  await renderSignedOutScreen(SignInScreen);
  await fillField('Email', 'maya@example.com');

  await pressButton('Email me a code instead');

  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
  expect(screen.getByText(/several codes already/)).toBeOnTheScreen();
});
