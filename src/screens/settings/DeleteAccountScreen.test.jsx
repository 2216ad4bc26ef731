import { screen } from '@testing-library/react-native';

import { inMemoryServer } from '../../../test/inMemoryServer';
import { fillField, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { renderScreen } from '../../../test/renderScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';

async function deleteAccount() {
  await pressButton('Delete my account');
  await fillField('Current password', 'quiet-harbor-42');
  await pressButton('Delete account');
}

test('says that the medical record is retained', async () => {
  await renderScreen(DeleteAccountScreen);

  expect(
    await screen.findByText('Your medical record is kept'),
  ).toBeOnTheScreen();
});

test('explains an incorrect password', async () => {
  inMemoryServer.failNextRequest('POST /account/delete', {
    status: 400,
    code: 'incorrect_password',
  });
  await renderScreen(DeleteAccountScreen);

  await deleteAccount();

  expect(
    await screen.findByText('That isn’t your current password.'),
  ).toBeOnTheScreen();
});

test('returns to Welcome after the deletion', async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton(/Delete my account/);

  await deleteAccount();

  expect(await screen.findByText('Start assessment')).toBeOnTheScreen();
});
