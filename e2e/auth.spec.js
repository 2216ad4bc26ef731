const { randomUUID } = require('node:crypto');

const { test, expect } = require('./support/fixtures');
const {
  getField,
  getVisibleText,
  pressButton,
  pressRow,
} = require('./support/phone');
const {
  enterEmailedCode,
  openSignIn,
  PASSWORD,
  signInWithPassword,
} = require('./support/signIn');

const buildEmail = () => `${randomUUID()}@example.com`;
const getTab = (page, name) => page.getByRole('tab', { name });

test('check 12: reopening the app with an expired access token keeps the user signed in', async ({
  arrange,
  openApp,
}) => {
  const patient = await arrange('accounts.create_patient', {
    password: PASSWORD,
  });
  const session = await arrange('accounts.create_past_session', {
    email: patient.email,
    minutesAgo: 16,
  });
  const page = await openApp();
  await expect(getVisibleText(page, 'Start assessment')).toBeVisible();
  await page.evaluate(
    json => localStorage.setItem('keychain:credentials', json),
    JSON.stringify(session),
  );
  const refreshStatuses = [];
  page.on('response', response => {
    if (response.url().endsWith('/auth/refresh')) {
      refreshStatuses.push(response.status());
    }
  });

  await page.reload();

  await expect(getVisibleText(page, 'Maya')).toBeVisible();
  expect(refreshStatuses).toEqual([200]);
});

test('a new patient signs up with an emailed code and reaches the assessment', async ({
  openApp,
}) => {
  const email = buildEmail();
  const page = await openApp();

  await pressButton(page, 'Start assessment');
  await getField(page, 'Email').fill(` ${email.toUpperCase()} `);
  await pressButton(page, 'Email me a code instead');
  await enterEmailedCode(page, email);

  await expect(
    getVisibleText(page, 'What would you like help with?'),
  ).toBeVisible();
});

test('a clinician signs in with a code and reaches Schedule', async ({
  arrange,
  openApp,
}) => {
  const clinician = await arrange('people.create_clinician', {});
  const page = await openApp();

  await openSignIn(page, clinician.email);
  await pressButton(page, 'Email me a code instead');
  await enterEmailedCode(page, clinician.email);

  await expect(getTab(page, 'Schedule')).toBeVisible();
});

test('an unverified patient resets their password with a code and date of birth', async ({
  arrange,
  openApp,
}) => {
  const patient = await arrange('accounts.create_patient', {
    password: PASSWORD,
    isEmailVerified: false,
  });
  const page = await openApp();

  await openSignIn(page, patient.email);
  await pressButton(page, 'Forgot password?');
  await enterEmailedCode(page, patient.email);
  await getField(page, 'Date of birth').pressSequentially('05171994');
  await pressButton(page, 'Continue');
  await getField(page, 'New password').fill('amber-meadow-17');
  await pressButton(page, 'Save and sign in');
  await expect(getTab(page, 'Home')).toBeVisible();

  const secondPage = await openApp();
  await signInWithPassword(secondPage, patient.email, 'amber-meadow-17');
  await expect(getTab(secondPage, 'Home')).toBeVisible();
});

test('a patient corrects a mistyped address from the prompt on Home', async ({
  arrange,
  openApp,
}) => {
  const correctedEmail = buildEmail();
  const page = await openApp(
    await arrange('accounts.create_patient', {
      password: PASSWORD,
      isEmailVerified: false,
    }),
  );

  await pressRow(page, 'Verify your email');
  await getField(page, 'Email').fill(correctedEmail);
  await pressButton(page, 'Send code');
  await enterEmailedCode(page, correctedEmail);

  await expect(getTab(page, 'Home')).toBeVisible();
  await expect(getVisibleText(page, 'Verify your email')).toBeHidden();
});

test('a deactivated account is signed out and its cache erased at the next launch', async ({
  arrange,
  openApp,
}) => {
  const patient = await arrange('accounts.create_patient', {
    password: PASSWORD,
  });
  const page = await openApp(patient);
  const countCacheEntries = () =>
    page.evaluate(
      id => Object.keys(localStorage).filter(key => key.includes(id)).length,
      patient.id,
    );
  await expect.poll(countCacheEntries).toBeGreaterThan(0);

  await arrange('accounts.deactivate_account', { email: patient.email });
  await page.reload();

  await expect(getVisibleText(page, 'Start assessment')).toBeVisible();
  await expect.poll(countCacheEntries).toBe(0);
});
