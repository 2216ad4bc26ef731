const { captureScreen, captureWithText } = require('../support/captureScreen');
const { API_URL } = require('../support/environment');
const { test } = require('../support/fixtures');
const {
  getField,
  navigateTo,
  openTab,
  pressButton,
  pressRow,
  setAirplaneMode,
} = require('../support/phone');
const { enterEmailedCode, openSignIn, PASSWORD } = require('../support/signIn');

test('welcome, sign-up and sign-in', async ({ openApp }) => {
  const page = await openApp();
  await captureWithText(page, 'Start assessment', 'auth-welcome');

  await pressButton(page, 'Start assessment');
  await captureWithText(page, 'Create your account', 'auth-sign-up');
  await getField(page, 'Email').fill('maya@example');
  await getField(page, 'Password').fill('password123');
  await pressButton(page, 'Create account');
  await captureWithText(page, 'easy to guess', 'auth-sign-up-invalid');

  await pressButton(page, 'I already have an account');
  await getField(page, 'Email').fill('nobody@example.com');
  await getField(page, 'Password').fill(PASSWORD);
  await pressButton(page, 'Sign in');
  await captureWithText(page, 'don’t match', 'auth-sign-in-error');

  await pressButton(page, 'Back');
  await pressButton(page, 'Sign in');
  await setAirplaneMode(page, true);
  await captureWithText(page, 'You’re offline', 'auth-sign-in-offline');
});

test('code and password reset', async ({ arrange, openApp }) => {
  const { email } = await arrange('accounts.create_patient', {
    email: 'maya.reyes@example.com',
    password: PASSWORD,
    isEmailVerified: false,
  });
  const page = await openApp();
  await openSignIn(page, email);
  await pressButton(page, 'Forgot password?');
  await getField(page, '6-digit code').fill('482');
  await captureScreen(page, 'auth-code');
  await getField(page, '6-digit code').fill('482913');
  await captureWithText(page, 'isn’t right', 'auth-code-error');

  await getField(page, '6-digit code').clear();
  await enterEmailedCode(page, email);
  await captureWithText(page, 'Confirm it’s you', 'auth-dob');
  await pressButton(page, 'This isn’t my account');
  await captureWithText(page, 'Call us', 'auth-dob-help');
  await pressButton(page, 'Close');
  await getField(page, 'Date of birth').fill('05/17/1994');
  await pressButton(page, 'Continue');
  await captureWithText(page, 'Choose a new password', 'auth-new-password');
});

test('patient settings', async ({ arrange, openApp }) => {
  const { patient } = await arrange('demo.load_demo');
  const page = await openApp(patient);
  await pressButton(page, 'Settings');
  await captureWithText(page, 'Your care', 'settings-patient');

  for (const [row, text, name] of [
    ['Time zone', 'Central Time', 'settings-time-zone'],
    ['Email', 'Change your email', 'settings-email'],
    ['Change password', 'Current password', 'settings-password'],
    ['Download my record', /1 of \d/, 'settings-record'],
    ['Help', 'Call us', 'settings-help'],
    ['Delete my account', 'Before you go', 'settings-delete'],
  ]) {
    await pressRow(page, row);
    await captureWithText(page, text, name);
    await pressButton(page, 'Back');
  }
  await pressRow(page, 'Language');
  await captureWithText(page, 'Español', 'settings-language');
  await pressButton(page, 'Cancel');
  await page
    .getByRole('button', { name: 'Sign out', exact: true })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-patient-end');
  await pressButton(page, 'Sign out');
  await captureWithText(page, 'Stay signed in', 'settings-sign-out');
});

test('settings with a long name and an unverified address', async ({
  arrange,
  openApp,
}) => {
  const patient = await arrange('accounts.create_patient', {
    name: 'Maximiliana Wolfeschlegelsteinhausen de la Cruz y Villalobos',
    email: 'maximiliana.wolfeschlegelsteinhausen@mail.example.com',
    password: PASSWORD,
    isEmailVerified: false,
  });
  const page = await openApp(patient);
  await pressButton(page, 'Settings');
  await captureWithText(page, 'Not verified', 'settings-long-name');
  await pressRow(page, 'Email');
  await captureWithText(page, 'Send code', 'auth-verify-email');
  await pressButton(page, 'Back');
  await pressRow(page, 'Delete my account');
  await pressButton(page, 'Delete my account');
  await captureWithText(page, 'Keep my account', 'settings-delete-confirm');
});

test('devices', async ({ arrange, openApp }) => {
  const patient = await arrange('accounts.create_patient', {
    password: PASSWORD,
  });
  await arrange('accounts.create_device', {
    userId: patient.id,
    name: 'iPad',
    daysAgo: 2,
  });
  await arrange('accounts.create_device', {
    userId: patient.id,
    name: 'Pixel 9',
    daysAgo: 40,
  });
  const page = await openApp(patient);
  const heldRoutes = [];
  await page.route('**/account/devices', route => heldRoutes.push(route));
  await navigateTo(page, 'Devices');
  await captureWithText(page, 'Signed-in devices', 'settings-devices-loading');

  await Promise.all(heldRoutes.map(route => route.abort()));
  await page.route('**/account/devices', route => route.abort());
  await captureWithText(page, 'Retry', 'settings-devices-error');
  await page.unroute('**/account/devices');
  await pressButton(page, 'Retry');
  await captureWithText(page, 'Pixel 9', 'settings-devices');
  await pressButton(page, 'Sign out all other devices');
  await captureWithText(page, 'Access ends', 'settings-devices-confirm');
  await pressButton(page, 'Sign out now');
  await captureWithText(page, 'Just this device', 'settings-devices-empty');
});

test('clinician settings and app lock', async ({ arrange, openApp }) => {
  const { clinician } = await arrange('demo.load_demo');
  const page = await openApp(clinician);
  await openTab(page, 'Settings');
  await captureWithText(page, 'Preferences', 'settings-clinician');

  await page.evaluate(() => localStorage.setItem('cancelDeviceLock', 'true'));
  await page.reload();
  await captureWithText(page, 'Fernwell is locked', 'lock-locked');
  await pressButton(page, 'Sign out');
  await captureWithText(page, 'Stay signed in', 'lock-sign-out');
});

test('public deletion page', async ({ page }) => {
  await page.goto(`${API_URL}/account-deletion`);
  await captureWithText(page, 'What is kept', 'settings-deletion-page');
});
