const { randomUUID } = require('node:crypto');

const moment = require('moment-timezone');

const { test, expect } = require('./support/fixtures');
const {
  answerAssessment,
  continueWithTime,
  fillDetails,
  fillField,
  fillInsurance,
} = require('./support/onboardingSteps');
const { createAssignedPatient } = require('./support/people');
const {
  getVisibleText,
  openCard,
  openTab,
  pressButton,
} = require('./support/phone');
const { enterEmailedCode, openSignIn, PASSWORD } = require('./support/signIn');
const {
  expandAction,
  followLink,
  openRecord,
  openSection,
  searchList,
  signInToConsole,
  submitSignIn,
} = require('./support/staffConsole');

let staffAccount;

// In this file, `page` is the staff member's browser.
test.beforeEach(async ({ arrange, page }) => {
  staffAccount = await arrange('staff_console.create_staff_account');
  await signInToConsole(page, staffAccount);
});

function createSuffix() {
  return randomUUID().slice(0, 6);
}

/** The unique name lets the console's search find only this patient. */
function createSearchablePatient(arrange) {
  return createAssignedPatient(arrange, { name: `Robin ${createSuffix()}` });
}

async function addPayer(page, payerName) {
  await openSection(page, 'Payers');
  await followLink(page, 'Add payer');
  await page.getByLabel('Name').fill(payerName);
  await pressButton(page, 'Save');
}

async function addClinician(page, { name, email, payerName }) {
  await openSection(page, 'Clinicians');
  await followLink(page, 'Add clinician');
  await page.getByLabel('Full name').fill(name);
  await page.getByLabel('Credential').selectOption('MD');
  await page.getByLabel('NPI').fill('1234 567 893');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Gender').selectOption('Female');
  await page.getByLabel('Photo').setInputFiles({
    name: 'portrait.png',
    mimeType: 'image/png',
    buffer: await page.screenshot(),
  });
  await page.getByLabel('Bio').fill('I help adults with anxiety.');
  for (const choice of ['Anxiety', 'English', payerName, 'New York']) {
    await page.getByRole('checkbox', { name: choice }).check();
  }
  await pressButton(page, 'Save');
  await expect(page.getByRole('status')).toHaveText(
    `Dr. ${name} was added and invited by email.`,
  );
}

async function signInAndSetHours(clinicianPage, email) {
  await openSignIn(clinicianPage, email);
  await pressButton(clinicianPage, 'Email me a code instead');
  await enterEmailedCode(clinicianPage, email);
  await pressButton(clinicianPage, 'Set hours');
  const weekday = moment.tz('America/New_York').add(2, 'days').format('dddd');
  await clinicianPage.getByRole('switch', { name: weekday }).click();
  await pressButton(clinicianPage, 'Done');
  await pressButton(clinicianPage, 'Save hours');
  await expect(getVisibleText(clinicianPage, 'Hours saved')).toBeVisible();
}

async function signUpAndBook(patientPage, { email, clinician }) {
  await pressButton(patientPage, 'Start assessment');
  await fillField(patientPage, 'Email', email);
  await fillField(patientPage, 'Password', PASSWORD);
  await pressButton(patientPage, 'Create account');
  await answerAssessment(patientPage);
  await fillDetails(patientPage);
  await pressButton(patientPage, 'Continue');
  await fillInsurance(patientPage, clinician);
  await pressButton(patientPage, 'See my matches');
  await openCard(patientPage, clinician.name);
  await continueWithTime(patientPage, '9:00 AM');
  await pressButton(patientPage, 'Confirm');
  await pressButton(patientPage, 'Go to Home');
}

test('staff add a payer and a clinician, who sets hours that a new patient books', async ({
  openApp,
  page,
}) => {
  test.slow();
  const suffix = createSuffix();
  const patientEmail = `patient-${suffix}@example.com`;
  const clinician = {
    name: `Ines Varga-${suffix}`,
    email: `varga-${suffix}@example.com`,
    payerName: `Hudson Health ${suffix}`,
  };

  await addPayer(page, clinician.payerName);
  await addClinician(page, clinician);
  await signInAndSetHours(await openApp(), clinician.email);
  const patientPage = await openApp();
  await signUpAndBook(patientPage, { email: patientEmail, clinician });

  await expect(
    getVisibleText(patientPage, `Evaluation with Dr. ${clinician.name}`),
  ).toBeVisible();
  await openSection(page, 'Visits');
  await searchList(page, patientEmail);
  await expect(page.getByRole('row', { name: clinician.name })).toContainText(
    'Scheduled',
  );
});

test('rejecting insurance shows the reason in the patient’s open app', async ({
  arrange,
  openApp,
  page,
}) => {
  const reason = 'The member ID doesn’t match the card.';
  const { patient } = await createSearchablePatient(arrange);
  const patientPage = await openApp(patient);
  await getVisibleText(patientPage, 'Robin').waitFor();

  await openRecord(page, 'Insurance', patient.name);
  await expandAction(page, 'Reject');
  await page.getByLabel('Reason').fill(reason);
  await pressButton(page, 'Reject insurance');

  await expect(getVisibleText(patientPage, reason)).toBeVisible();
});

test('a reply from staff reaches the patient’s open conversation', async ({
  arrange,
  openApp,
  page,
}) => {
  const { patient } = await createSearchablePatient(arrange);
  await arrange('notifications.send_message', {
    patientId: patient.id,
    senderEmail: patient.email,
    body: 'Do you take my new plan?',
  });
  const patientPage = await openApp(patient);
  await pressButton(patientPage, 'Messages');

  await openRecord(page, 'Messages', patient.name);
  await expect(page.getByText('Do you take my new plan?')).toBeVisible();
  await page.getByRole('textbox', { name: 'Message' }).fill('Yes, we do.');
  await pressButton(page, 'Send');

  await expect(getVisibleText(patientPage, 'Yes, we do.')).toBeVisible();
});

test('a reply submitted after the session ended is restored at sign-in', async ({
  arrange,
  page,
}) => {
  const { patient } = await createSearchablePatient(arrange);
  const messageField = page.getByRole('textbox', { name: 'Message' });
  await openRecord(page, 'Patients', patient.name);
  await expandAction(page, 'Send a message');
  await messageField.fill('Your receipt is in the portal.');
  await page.context().clearCookies({ name: 'sessionid' });

  await pressButton(page, 'Send');
  await submitSignIn(page, staffAccount);

  await expect(messageField).toHaveValue('Your receipt is in the portal.');
});

test('a cancellation three hours ahead reaches the patient’s open visit', async ({
  arrange,
  openApp,
  page,
}) => {
  const { clinician, patient } = await createSearchablePatient(arrange);
  await arrange('scheduling.create_appointment', {
    patientId: patient.id,
    clinicianId: clinician.id,
    minutesAhead: 3 * 60,
  });
  const patientPage = await openApp(patient);
  await openTab(patientPage, 'Appointments');
  await pressButton(patientPage, 'Details');

  await openRecord(page, 'Visits', patient.name);
  await expandAction(page, 'Cancel');
  await page.getByLabel('Note').fill('As you asked by phone.');
  await pressButton(page, 'Cancel visit');

  await expect(
    getVisibleText(patientPage, 'Cancelled by the care team'),
  ).toBeVisible();
  await expect(
    getVisibleText(patientPage, 'As you asked by phone.'),
  ).toBeVisible();
});
