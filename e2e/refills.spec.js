const { readEmails } = require('./support/email');
const { test, expect } = require('./support/fixtures');
const { createAssignedPatient } = require('./support/people');
const {
  getVisibleText,
  navigateTo,
  openTab,
  pressButton,
} = require('./support/phone');

const DISPATCH_ADDRESS = 'orders@fernwell.example';

let clinician;
let patient;

test.beforeEach(async ({ arrange }) => {
  ({ clinician, patient } = await createAssignedPatient(arrange));
  await arrange('prescriptions.create_pharmacy', { patientId: patient.id });
});

test('check 7: a request with no refills left needs a visit', async ({
  arrange,
  openApp,
}) => {
  await arrange('prescriptions.create_medication', {
    patientId: patient.id,
    refillsLeft: 0,
  });
  const page = await openApp(patient);

  await openTab(page, 'Refills');
  await pressButton(page, 'Request refill');
  await pressButton(page, 'Send request');

  await expect(getVisibleText(page, 'Needs visit')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Book a visit' }),
  ).toBeEnabled();
});

test('a patient reads the reason for a denied refill', async ({
  arrange,
  openApp,
}) => {
  await arrange('prescriptions.create_medication', { patientId: patient.id });
  const patientPage = await openApp(patient);
  await openTab(patientPage, 'Refills');
  await pressButton(patientPage, 'Request refill');
  await patientPage
    .getByLabel('Note for your clinician')
    .fill('Four tablets left.');
  await pressButton(patientPage, 'Send request');

  const clinicianPage = await openApp(clinician);
  await openTab(clinicianPage, 'Refills');
  await expect(
    getVisibleText(clinicianPage, 'Four tablets left.'),
  ).toBeVisible();
  await pressButton(clinicianPage, 'Deny');
  await clinicianPage.getByLabel('Reason').fill('Let’s review the dose first.');
  await pressButton(clinicianPage, 'Deny refill');

  await expect(
    getVisibleText(clinicianPage, 'You’re all caught up'),
  ).toBeVisible();
  await expect(getVisibleText(patientPage, 'Denied')).toBeVisible();
  await expect(
    getVisibleText(patientPage, 'Let’s review the dose first.'),
  ).toBeVisible();
});

test('the worker emails an approved refill and the patient sees it sent', async ({
  arrange,
  openApp,
}) => {
  const medication = await arrange('prescriptions.create_medication', {
    patientId: patient.id,
  });
  const refill = await arrange('prescriptions.create_refill_request', {
    medicationId: medication.id,
  });
  const patientPage = await openApp(patient);
  await navigateTo(patientPage, 'RefillDetail', refill);

  const clinicianPage = await openApp(clinician);
  await openTab(clinicianPage, 'Refills');
  await pressButton(clinicianPage, 'Approve');
  await pressButton(clinicianPage, 'Approve and send');

  await expect(
    patientPage.getByRole('heading', { name: 'Sent to your pharmacy' }),
  ).toBeVisible();
  expect(
    readEmails(DISPATCH_ADDRESS).filter(email => email.includes(refill.id)),
  ).toHaveLength(1);
});

test('a clinician starts, changes and stops a medication', async ({
  openApp,
}) => {
  const page = await openApp(clinician);
  await navigateTo(page, 'Chart', { patientId: patient.id });
  await openTab(page, 'Meds');

  await pressButton(page, 'Start medication');
  await page.getByLabel('Medication', { exact: true }).fill('lexa');
  await page.getByRole('button', { name: /Escitalopram/ }).click();
  await page.getByLabel('Dose').fill('10 mg');
  await page.getByLabel('Quantity').fill('30 tablets');
  await page.getByLabel('Directions').fill('1 tablet each morning');
  await pressButton(page, 'Save and send');
  await pressButton(page, 'Change');
  await page.getByLabel('Dose').fill('20 mg');
  await pressButton(page, 'Save and send');
  await pressButton(page, 'Stop');
  await pressButton(page, 'Stop medication');
  await page.getByRole('button', { name: /Stopped on/ }).click();

  await expect(page.getByRole('dialog')).toContainText(
    /Stopped.*Changed to 20 mg.*Started at 10 mg/s,
  );
});
