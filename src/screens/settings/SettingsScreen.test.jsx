import { screen, waitFor } from '@testing-library/react-native';

import { buildClinicianUser, buildUser } from '../../../test/factories/session';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { renderScreen } from '../../../test/renderScreen';
import { SettingsScreen } from './SettingsScreen';

test.each([
  [/Personal details/, 'PatientDetails', { isEditing: true }],
  [/Insurance/, 'Insurance', { isEditing: true }],
  [/Pharmacies/, 'Pharmacies', undefined],
  [/Care preferences/, 'Preferences', undefined],
  [/Notifications/, 'NotificationSettings', undefined],
  [
    /Download my record/,
    'Pdf',
    expect.objectContaining({ path: '/account/record' }),
  ],
])('the patient’s row %s opens %s', async (rowName, routeName, params) => {
  const { onNavigate } = await renderScreen(SettingsScreen);

  await pressButton(rowName);

  expect(onNavigate).toHaveBeenCalledWith(routeName, params);
});

test('a patient without a profile can open Personal details', async () => {
  inMemoryServer.setResponse('GET /profile', '');
  const { onNavigate } = await renderScreen(SettingsScreen);
  await waitFor(() => expect(screen.queryByText('Pharmacies')).toBeNull());

  await pressButton(/Personal details/);

  expect(onNavigate).toHaveBeenCalledWith('PatientDetails', {
    isEditing: true,
  });
});

test('a clinician’s row opens Availability', async () => {
  const { onNavigate } = await renderScreen(SettingsScreen, {
    user: buildClinicianUser(),
  });

  await pressButton(/Availability/);

  expect(onNavigate).toHaveBeenCalledWith('Availability', undefined);
});

test('a clinician has no patient rows', async () => {
  await renderScreen(SettingsScreen, { user: buildClinicianUser() });
  await screen.findByText('Dr. Amara Okafor');

  expect(
    screen.queryByText(/Insurance|Delete my account/),
  ).not.toBeOnTheScreen();
});

test('marks an unverified email', async () => {
  await renderScreen(SettingsScreen, {
    user: buildUser({ isEmailVerified: false }),
  });

  expect(await screen.findByText('Not verified')).toBeOnTheScreen();
});

test('signs out even if the server cannot be reached', async () => {
  inMemoryServer.failNextRequest('POST /auth/logout');
  await renderApp({ user: buildClinicianUser() });
  await pressButton(/^Settings, tab/);
  await pressButton('Sign out');

  await pressButton('Sign out now');

  expect(await screen.findByText('Start assessment')).toBeOnTheScreen();
});

test('switches to Spanish', async () => {
  await renderScreen(SettingsScreen);
  await pressButton(/Language/);

  await pressControl('radio', 'Español');
  await pressButton('Save');

  expect(await screen.findByText('Ajustes')).toBeOnTheScreen();
});
