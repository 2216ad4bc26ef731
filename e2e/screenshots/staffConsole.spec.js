const path = require('node:path');

const accounts = require('../../dev/accounts.json');
const { ROOT_DIRECTORY } = require('../support/environment');
const { findViolations } = require('../support/findViolations');
const { test, expect } = require('../support/fixtures');
const { pressButton } = require('../support/phone');
const {
  CONSOLE_URL,
  expandAction,
  followLink,
  openConsole,
  openRecord,
  openSection,
  searchList,
  signInToConsole,
  submitSignIn,
} = require('../support/staffConsole');

const STAFF_LOGIN = accounts.find(({ role }) => role === 'staff');

/** Saves screenshots/desktop-APPEARANCE/console-NAME.png, and checks accessibility. */
async function capturePage(page, name) {
  await page.waitForLoadState();
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.screenshot({
      path: path.join(
        ROOT_DIRECTORY,
        `screenshots/desktop-${colorScheme}/console-${name}.png`,
      ),
      fullPage: true,
    });
  }
  expect
    .soft(await findViolations(page), `Accessibility of ${name}`)
    .toEqual([]);
}

async function captureSection(page, sectionName, name) {
  await openSection(page, sectionName);
  await capturePage(page, name);
}

async function captureLink(page, linkName, name) {
  await followLink(page, linkName);
  await capturePage(page, name);
}

test('console: sign-in and account', async ({ arrange, page }) => {
  const login = await arrange('staff_console.create_staff_account');
  await openConsole(page);
  await capturePage(page, 'sign-in');
  await signInToConsole(page, { ...login, password: 'incorrect' });
  await capturePage(page, 'sign-in-error');
  await signInToConsole(page, login);
  await capturePage(page, 'start-first-sign-in');

  await page.goto(`${CONSOLE_URL}verify/`);
  await capturePage(page, 'authenticator-setup');
  await page.getByLabel('6-digit code').fill(
    await arrange('staff_console.generate_authenticator_code', {
      email: login.email,
    }),
  );
  await pressButton(page, 'Continue');

  await page.getByRole('link', { name: 'Time zone' }).click();
  await capturePage(page, 'time-zone');
  await page.getByRole('link', { name: 'Change password' }).click();
  await capturePage(page, 'password');
  await page.goto(`${CONSOLE_URL}missing/`);
  await capturePage(page, 'not-found');
  await page.goto(`${CONSOLE_URL}upload-too-large/`);
  await capturePage(page, 'upload-too-large');
  await followLink(page, 'Go to Work waiting');

  await pressButton(page, 'Sign out');
  await signInToConsole(page, login);
  await page.goto(`${CONSOLE_URL}verify/`);
  await capturePage(page, 'authenticator-code');
});

test.describe('console with the demo practice', () => {
  test.beforeEach(async ({ arrange, page }) => {
    await arrange('demo.load_demo');
    await signInToConsole(page, STAFF_LOGIN);
  });

  test('work waiting', async ({ page }) => {
    await capturePage(page, 'start');
    await captureSection(page, 'Safety alerts', 'alerts');
    await captureLink(page, 'Noor Rahman', 'alert');
    await captureSection(page, 'Messages', 'messages');
    await followLink(page, /^All$/);
    await captureLink(page, 'Maya Reyes', 'conversation');
    await captureSection(page, 'Insurance', 'insurance-list');
    await followLink(page, 'Grace Whitfield');
    await expandAction(page, 'Reject');
    await capturePage(page, 'insurance');
    await captureSection(page, 'Refills', 'refills');
    await captureLink(page, 'Owen Petrakis', 'refill-stuck');
    await openSection(page, 'Refills');
    await followLink(page, 'Over two days old');
    await captureLink(page, 'Grace Whitfield', 'refill-overdue');
  });

  test('session timeout', async ({ page }) => {
    await followLink(page, 'Noor Rahman');
    await page.getByLabel('What was done').fill('Reached Noor by phone.');
    await page.context().clearCookies({ name: 'sessionid' });
    await pressButton(page, 'Acknowledge alert');
    await capturePage(page, 'sign-in-after-timeout');
    await submitSignIn(page, STAFF_LOGIN);
    await capturePage(page, 'alert-restored');
  });

  test('visits and patients', async ({ page }) => {
    await captureSection(page, 'Visits', 'visits');
    await captureLink(page, 'Maya Reyes', 'visit');
    await openSection(page, 'Work waiting');
    await captureLink(page, 'Imani Brooks', 'visit-not-held');
    await captureSection(page, 'Patients', 'patients');
    await searchList(page, 'Nobody');
    await capturePage(page, 'patients-no-match');
    await openRecord(page, 'Patients', 'Caleb Foster');
    await expandAction(page, 'Transfer to another clinician');
    await expandAction(page, 'Delete their account');
    await capturePage(page, 'patient');
    await captureSection(page, 'Audit log', 'audit-log');
  });

  test('practice', async ({ page }) => {
    await captureSection(page, 'Clinicians', 'clinicians');
    await captureLink(page, 'Marcus Bell', 'clinician');
    await expandAction(page, 'Deactivate');
    await pressButton(page, 'Deactivate clinician');
    await capturePage(page, 'clinician-refusal');
    await followLink(page, 'Edit clinician');
    await page.getByLabel('NPI').fill('12345');
    await pressButton(page, 'Save');
    await capturePage(page, 'clinician-form-error');
    await captureSection(page, 'Payers', 'payers');
    await captureLink(page, 'Add payer', 'payer-form');
    await captureSection(page, 'Drugs', 'drugs');
    await captureLink(page, 'Lurasidone', 'drug-form');
    await captureLink(page, 'Delete', 'drug-delete');
    await captureSection(page, 'Education PDFs', 'education');
    await captureLink(page, 'Add PDF', 'education-form');
    await captureSection(page, 'Questionnaires', 'questionnaires');
    await captureLink(page, 'Import questionnaire', 'questionnaire-import');
  });

  test('questionnaire wording', async ({ arrange, page }) => {
    await arrange('check_ins.create_questionnaire');
    await openSection(page, 'Questionnaires');
    await captureLink(page, 'PHQ-9', 'questionnaire');
    await arrange('check_ins.delete_questionnaires');
  });

  test('narrow window', async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 844 });
    await capturePage(page, 'narrow-start');
    await captureLink(page, 'Noor Rahman', 'narrow-alert');
    await captureSection(page, 'Visits', 'narrow-visits');
  });
});
