import { act, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../test/factories/session';
import { inMemoryServer } from '../../../test/inMemoryServer';
import {
  fillField,
  pressButton,
  waitForRequest,
} from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { navigationContainer } from '../../navigation/navigationContainer';
import { VerifyEmailPrompt } from './VerifyEmailPrompt';
import { VerifyEmailScreen } from './VerifyEmailScreen';

const user = buildUser({ isEmailVerified: false });

test('the prompt disappears once the email is verified', async () => {
  await renderScreen(VerifyEmailPrompt, {
    user,
    routes: [{ name: 'VerifyEmail', component: VerifyEmailScreen }],
  });
  await pressButton(/Verify your email/);

  await pressButton('Send code');
  await fillField('6-digit code', '482913');

  await waitFor(() =>
    expect(
      screen.queryByText('Verify your email', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen(),
  );
});

test('the hardware Back button returns from the code to the address', async () => {
  await renderScreen(VerifyEmailScreen, { user });
  await fillField('Email', 'maya.reyes@example.com');
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');

  await act(async () => navigationContainer.goBack());

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(
    'maya.reyes@example.com',
  );
});

test('verifies the corrected address', async () => {
  await renderScreen(VerifyEmailScreen, { user });
  await fillField('Email', 'maya.reyes@example.com');

  await pressButton('Send code');
  await fillField('6-digit code', '482913');

  await screen.findByText('Your email is verified');
  expect(
    inMemoryServer.getRequests('POST /account/email/verify')[0].body,
  ).toEqual({ email: 'maya.reyes@example.com', code: '482913' });
});

test('returns from the code step with the typed address', async () => {
  await renderScreen(VerifyEmailScreen, { user });
  await fillField('Email', 'maya.reyes@example.com');
  await pressButton('Send code');

  await pressButton('Use a different email');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(
    'maya.reyes@example.com',
  );
});

test('sends the password when replacing a verified address', async () => {
  await renderScreen(VerifyEmailScreen);
  await fillField('New email', 'maya.reyes@example.com');
  await fillField('Current password', 'quiet-harbor-42');

  await pressButton('Send code');

  const { body } = await waitForRequest('POST /account/email/request');
  expect(body).toEqual({
    email: 'maya.reyes@example.com',
    currentPassword: 'quiet-harbor-42',
  });
});
