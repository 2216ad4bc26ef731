import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '../../../test/factories/session';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { fillField, pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';

test('explains an incorrect current password', async () => {
  inMemoryServer.failNextRequest('PUT /account/password', {
    status: 400,
    code: 'incorrect_password',
  });
  await renderScreen(ChangePasswordScreen);
  await fillField('Current password', 'incorrect');
  await fillField('New password', 'amber-meadow-17');

  await pressButton('Save password');

  expect(
    await screen.findByText('That isn’t your current password.'),
  ).toBeOnTheScreen();
});

test('the keyboard’s Return key sends nothing while offline', async () => {
  await renderScreen(ChangePasswordScreen, {
    user: buildUser({ hasPassword: false }),
    isOffline: true,
  });
  await fillField('New password', 'amber-meadow-17');

  await act(async () =>
    fireEvent(screen.getByLabelText('New password'), 'submitEditing'),
  );

  expect(inMemoryServer.getRequests('PUT /account/password')).toEqual([]);
});

test('an account without a password needs only the new one', async () => {
  await renderScreen(ChangePasswordScreen, {
    user: buildUser({ hasPassword: false }),
  });
  await fillField('New password', 'amber-meadow-17');

  await pressButton('Save password');

  expect(await screen.findByText('Previous screen')).toBeOnTheScreen();
});
