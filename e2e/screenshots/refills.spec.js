const { captureScreen } = require('../support/captureScreen');
const { API_URL } = require('../support/environment');
const { test } = require('../support/fixtures');
const { createAssignedPatient } = require('../support/people');
const {
  getVisibleText,
  navigateTo,
  openTab,
  pressButton,
  setAirplaneMode,
} = require('../support/phone');

/** Waits for `text`, scrolls it into view and captures the screen. */
async function captureAtText(page, text, name) {
  await getVisibleText(page, text).first().scrollIntoViewIfNeeded();
  await captureScreen(page, `refills-${name}`);
}

test('refills: list, request and medication', async ({ arrange, openApp }) => {
  const page = await openApp((await arrange('demo.load_demo')).patient);
  await openTab(page, 'Refills');
  await captureAtText(page, 'Request history', 'list');
  await pressButton(page, 'Request refill');
  await captureAtText(page, 'Send request', 'request');
  await pressButton(page, 'Back');
  await getVisibleText(page, '1 tablet each morning').click();
  await captureAtText(page, 'Open label', 'medication-info');
  await pressButton(page, 'Back');
  await getVisibleText(page, 'Stopped on').click();
  await captureAtText(page, 'Open label', 'medication-info-stopped');
});

test('refills: history and detail', async ({ arrange, openApp }) => {
  const page = await openApp((await arrange('demo.load_demo')).patient);
  await navigateTo(page, 'RefillHistory');
  await captureAtText(page, 'Denied', 'history');
  await getVisibleText(page, 'Requested').click();
  await captureAtText(page, 'We have your request', 'detail-submitted');
  await pressButton(page, 'Back');
  await getVisibleText(page, 'Denied').click();
  await captureAtText(page, 'This refill wasn’t sent', 'detail-denied');
});

test('refills: new patient', async ({ arrange, openApp }) => {
  const { patient } = await createAssignedPatient(arrange);
  const page = await openApp(patient);
  await openTab(page, 'Refills');
  await captureAtText(page, 'Nothing to refill', 'list-empty');
  await navigateTo(page, 'HealthHistory');
  await page.getByRole('radio', { name: 'Yes' }).first().click();
  await captureAtText(page, 'Help us prescribe safely', 'health-history');
  await navigateTo(page, 'Pharmacies');
  await captureAtText(page, 'No pharmacy yet', 'pharmacies-empty');
  await pressButton(page, 'Add a pharmacy');
  await page.getByLabel('Pharmacy name').fill('Harbor Drug');
  await page.getByLabel('Street address').fill('18 River St');
  await page.getByLabel('City, state and ZIP').fill('Troy, NY 12180');
  await page.getByLabel('Phone').fill('555-0190');
  await pressButton(page, 'Save pharmacy');
  await captureAtText(page, 'with its area code', 'pharmacy-form-invalid');
});

test('refills: long names and no refills left', async ({
  arrange,
  openApp,
}) => {
  const clinician = await arrange('people.create_clinician');
  const patient = await arrange('people.create_patient', {
    clinicianId: clinician.id,
    name: 'María de los Ángeles Fernández-Villalobos y Castellanos Ruiz',
  });
  const patientId = patient.id;
  await arrange('prescriptions.create_pharmacy', { patientId });
  await arrange('prescriptions.create_pharmacy', {
    patientId,
    name: 'Greater Capital Region Community Compounding Pharmacy No. 12',
  });
  await arrange('prescriptions.create_medication', {
    patientId,
    name: 'Amphetamine salts ER',
    deaSchedule: 'II',
    refillsLeft: 0,
  });
  const page = await openApp(patient);
  await navigateTo(page, 'Pharmacies');
  await captureAtText(page, 'Set preferred', 'pharmacies');
  await page.getByRole('button', { name: 'Remove' }).first().click();
  await captureAtText(page, 'Remove pharmacy', 'pharmacy-remove');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await openTab(page, 'Refills');
  await pressButton(page, 'Request refill');
  const heldRoute = new Promise(resolve =>
    page.route(`${API_URL}/refills`, route =>
      route.request().method() === 'POST' ? resolve(route) : route.continue(),
    ),
  );
  await pressButton(page, 'Send request');
  await captureScreen(page, 'refills-request-submitting');
  await (await heldRoute).continue();
  await captureAtText(page, 'Needs visit', 'detail-needs-visit');
  await pressButton(page, 'Back');
  await captureAtText(page, 'Request history', 'list-needs-visit');

  const clinicianPage = await openApp(clinician);
  await openTab(clinicianPage, 'Refills');
  await captureAtText(clinicianPage, 'Schedule II', 'queue-controlled');
  await pressButton(clinicianPage, 'Approve');
  await captureAtText(
    clinicianPage,
    'Confirm that I sent it',
    'approve-controlled',
  );
  await pressButton(clinicianPage, 'Confirm that I sent it');
  await captureAtText(clinicianPage, 'Refill approved', 'approved');
});

test('refills: queue', async ({ arrange, openApp }) => {
  const page = await openApp((await arrange('demo.load_demo')).clinician);
  await openTab(page, 'Refills');
  await captureAtText(page, 'I have four tablets left.', 'queue');
  await page.getByRole('button', { name: 'Deny' }).first().click();
  await captureAtText(page, 'Deny this refill?', 'deny');
  await pressButton(page, 'Cancel');
  await page.getByRole('button', { name: 'Approve' }).first().click();
  await captureAtText(page, 'Approve this refill?', 'approve');
  await pressButton(page, 'Cancel');
  await openTab(page, 'Decided');
  await captureAtText(page, 'Denied', 'queue-decided');
  await getVisibleText(page, 'Denied').click();
  await captureAtText(page, 'Open chart', 'review-denied');
  await pressButton(page, 'Back');
  await openTab(page, 'Pending');
  await setAirplaneMode(page, true);
  await captureAtText(page, 'I have four tablets left.', 'queue-offline');
});

test('refills: queue that is empty, loading or failed', async ({
  arrange,
  openApp,
}) => {
  const page = await openApp(await arrange('people.create_clinician'));
  await openTab(page, 'Refills');
  await captureAtText(page, 'You’re all caught up', 'queue-empty');
  const pendingRoutes = [];
  await page.route(`${API_URL}/refills/decided`, route =>
    pendingRoutes.push(route),
  );
  await openTab(page, 'Decided');
  await captureScreen(page, 'refills-queue-loading');
  await pendingRoutes[0].abort();
  await captureAtText(page, 'Retry', 'queue-error');
  await page.unroute(`${API_URL}/refills/decided`);
  await pressButton(page, 'Retry');
  await captureAtText(page, 'No decisions yet', 'queue-decided-empty');
});

test('refills: chart medications', async ({ arrange, openApp }) => {
  const page = await openApp((await arrange('demo.load_demo')).clinician);
  await openTab(page, 'Refills');
  await page.getByRole('button', { name: /Sertraline/ }).click();
  await openTab(page, 'Meds');
  await captureAtText(page, 'Start medication', 'chart');
  await pressButton(page, 'View 2 entries');
  await captureAtText(page, 'Sertraline history', 'chart-history');
  await pressButton(page, 'Done');
  await page.getByRole('button', { name: 'Renew' }).first().click();
  await captureAtText(page, 'Renew prescription', 'renew');
  await pressButton(page, 'Cancel');
  await page.getByRole('button', { name: 'Stop' }).first().click();
  await captureAtText(page, 'Stop medication', 'stop');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Start medication');
  await page.getByLabel('Medication', { exact: true }).fill('Sertraline');
  await captureAtText(page, 'Already takes', 'start-duplicate');
  await pressButton(page, 'Change it');
  await pressButton(page, 'Discard');
  await captureAtText(page, 'Now 50 mg', 'change');
  await pressButton(page, 'Back');
  await pressButton(page, 'Start medication');
  await page.getByLabel('Medication', { exact: true }).fill('pam');
  await captureAtText(page, 'Lorazepam tablets', 'start');
  await getVisibleText(page, 'Lorazepam tablets').click();
  await captureAtText(page, 'Note for the patient', 'start-controlled');
});
