const { test, expect } = require('./support/fixtures');
const {
  getField,
  getVisibleText,
  pressButton,
  pressRow,
} = require('./support/phone');
const { PASSWORD } = require('./support/signIn');

let patient;

test.beforeEach(async ({ arrange }) => {
  patient = await arrange('accounts.create_patient', { password: PASSWORD });
});

test('a phone that is signed out remotely returns to Welcome while open', async ({
  openApp,
}) => {
  const lostPage = await openApp(patient);
  const page = await openApp(patient);
  await expect(getVisibleText(lostPage, 'Maya')).toBeVisible();

  await pressButton(page, 'Settings');
  await pressRow(page, 'Signed-in devices');
  await pressButton(page, 'Sign out Preview');
  await pressButton(page, 'Sign out now');

  await expect(getVisibleText(page, 'Just this device')).toBeVisible();
  await expect(getVisibleText(lostPage, 'Start assessment')).toBeVisible();
});

test('the chosen language survives a restart', async ({ openApp }) => {
  const page = await openApp(patient);

  await pressButton(page, 'Settings');
  await pressRow(page, 'Language');
  await page.getByRole('radio', { name: 'Español' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Inicio' })).toBeVisible();
});

test('a patient opens their record, then deletes their account on every phone', async ({
  openApp,
}) => {
  const secondPage = await openApp(patient);
  const page = await openApp(patient);

  await pressButton(page, 'Settings');
  await pressRow(page, 'Delete my account');
  await pressButton(page, 'Download my record');
  await expect(getVisibleText(page, /1 of \d/)).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Delete my account');
  await getField(page, 'Current password').fill(PASSWORD);
  await pressButton(page, 'Delete account');

  await expect(getVisibleText(page, 'Your account was deleted')).toBeVisible();
  await expect(getVisibleText(secondPage, 'Start assessment')).toBeVisible();
});
