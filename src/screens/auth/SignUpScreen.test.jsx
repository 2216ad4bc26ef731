import { screen } from '@testing-library/react-native';

import { inMemoryServer } from '../../../test/inMemoryServer';
import {
  fillField,
  pressButton,
  waitForRequest,
} from '../../../test/interactions';
import { renderSignedOutScreen } from '../../../test/renderSignedOutScreen';
import { getDeviceTimeZone } from '../../utils/timeFormat';
import { SignUpScreen } from './SignUpScreen';

async function signUp() {
  await fillField('Email', 'maya@example.com');
  await fillField('Password', 'quiet-harbor-42');
  await pressButton('Create account');
}

test('signs the new account in', async () => {
  const { expectSignedIn } = await renderSignedOutScreen(SignUpScreen);

  await signUp();

  await expectSignedIn();
});

test('sends the name, language and time zone of the phone', async () => {
  await renderSignedOutScreen(SignUpScreen);

  await signUp();

  const { body } = await waitForRequest('POST /auth/signup');
  expect(body).toMatchObject({
    deviceName: 'iPhone',
    language: 'en',
    timeZone: getDeviceTimeZone(),
  });
});

describe('a refused password', () => {
  beforeEach(async () => {
    inMemoryServer.failNextRequest('POST /auth/signup', {
      status: 400,
      code: 'invalid_input',
      fields: { password: ['password_too_common'] },
    });
    await renderSignedOutScreen(SignUpScreen);
    await signUp();
  });

  test('is explained', async () => {
    expect(await screen.findByText(/easy to guess/)).toBeOnTheScreen();
  });

  test('stays in its field', async () => {
    await screen.findByText(/easy to guess/);

    expect(screen.getByLabelText('Password')).toHaveDisplayValue(
      'quiet-harbor-42',
    );
  });
});

test('carries the email over to sign-in', async () => {
  await renderSignedOutScreen(SignUpScreen);
  await fillField('Email', 'maya@example.com');

  await pressButton('I already have an account');

  await screen.findByText('Welcome back');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com');
});

test('reveals the password on request', async () => {
  await renderSignedOutScreen(SignUpScreen);

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test('disables sign-up while offline', async () => {
  await renderSignedOutScreen(SignUpScreen, { isOffline: true });

  expect(
    await screen.findByRole('button', { name: 'Create account' }),
  ).toBeDisabled();
});

test('offers the crisis line while offline', async () => {
  await renderSignedOutScreen(SignUpScreen, { isOffline: true });

  expect(await screen.findByRole('button', { name: 'Call 988' })).toBeEnabled();
});
