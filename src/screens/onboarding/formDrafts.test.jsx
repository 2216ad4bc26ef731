import { screen } from '@testing-library/react-native';

import { buildInsurance } from '../../../test/factories/onboarding';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { fillField, pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { InsuranceScreen } from './InsuranceScreen';
import { PatientDetailsScreen } from './PatientDetailsScreen';

const SAVED_MEMBER_ID = buildInsurance().memberId;

/** Renders `component`, and resolves to a function that restarts the app on the same screen. */
async function renderForm(component, params) {
  const { services } = await renderScreen(component, { params });

  return async function restartApp() {
    screen.unmount();
    await renderScreen(component, { params, services });
  };
}

async function editMemberId() {
  const restartApp = await renderForm(InsuranceScreen, { isEditing: true });
  await fillField('Member ID', 'NEW 123');
  return restartApp;
}

test('a new patient’s typed details survive a restart', async () => {
  inMemoryServer.setResponse('GET /profile', '');
  const restartApp = await renderForm(PatientDetailsScreen);
  await fillField('Legal name', 'Maya Re');

  await restartApp();

  expect(await screen.findByDisplayValue('Maya Re')).toBeOnTheScreen();
});

test('a restored edit is sent by the next save', async () => {
  const restartApp = await editMemberId();
  await restartApp();

  await pressButton('Save');

  await screen.findByText('Saved');
  expect(inMemoryServer.getRequests('PUT /insurance')[0].body.memberId).toBe(
    'NEW 123',
  );
});

test('a restored edit is marked as not saved', async () => {
  const restartApp = await editMemberId();

  await restartApp();

  expect(await screen.findByText(/They aren’t saved yet/)).toBeOnTheScreen();
});

test('a save removes the draft', async () => {
  const restartApp = await editMemberId();
  await pressButton('Save');
  await screen.findByText('Saved');

  await restartApp();

  expect(await screen.findByDisplayValue(SAVED_MEMBER_ID)).toBeOnTheScreen();
});

test('Discard removes the draft', async () => {
  const restartApp = await editMemberId();
  await pressButton('Back');
  await pressButton('Discard');

  await restartApp();

  expect(await screen.findByDisplayValue(SAVED_MEMBER_ID)).toBeOnTheScreen();
});

test('Back during onboarding asks nothing about text that the draft keeps', async () => {
  await renderForm(InsuranceScreen);
  await fillField('Member ID', 'NEW 123');

  await pressButton('Back');

  expect(screen.queryByLabelText('Member ID')).toBeNull();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('Back during onboarding asks before dropping a new photo', async () => {
  await renderForm(InsuranceScreen);
  await pressButton('Add front');
  await pressButton('Take a photo');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
