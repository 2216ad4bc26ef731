const { captureScreen, captureWithText } = require('../support/captureScreen');
const { test } = require('../support/fixtures');
const { createAssignedPatient } = require('../support/people');
const {
  getVisibleText,
  navigateTo,
  openCard,
  openTab,
  pressButton,
  scrollListTo,
  setAirplaneMode,
} = require('../support/phone');

test('records of the demo patient', async ({ arrange, openApp }) => {
  const { patient } = await arrange('demo.load_demo');
  const page = await openApp(patient);
  await page.route('**/labs/*/read', route => route.abort());
  await openTab(page, 'Records');
  await captureWithText(page, 'Maya feels calmer', 'records-visits');
  await openCard(page, 'Maya feels calmer');
  await captureWithText(page, 'Next steps', 'records-summary');
  await openCard(page, 'Open PDF');
  await captureWithText(page, 'Page 1 of 1', 'records-summary-pdf');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openTab(page, 'Labs');
  await captureWithText(page, 'TSH', 'records-labs');
  await openCard(page, 'Vitamin D');
  await captureWithText(page, 'Earlier results', 'records-lab');
  await pressButton(page, 'Back');
  await openTab(page, 'Documents');
  await captureWithText(page, 'SSRI', 'records-documents');
  await openCard(page, 'SSRI');
  await captureWithText(page, 'Page 1 of', 'records-pdf');
  await navigateTo(page, 'Plan');
  await captureWithText(page, 'working toward', 'records-plan');
  await navigateTo(page, 'Portal');
  await captureWithText(page, 'Patient portal', 'records-portal');
});

test('records that are empty, loading or failing', async ({
  arrange,
  openApp,
}) => {
  const { patient } = await createAssignedPatient(arrange);
  const document = await arrange('records.create_document', {
    patientId: patient.id,
  });
  const page = await openApp(patient);
  await openTab(page, 'Records');
  await captureWithText(page, 'No visit summaries yet', 'records-visits-empty');
  await openTab(page, 'Labs');
  await captureWithText(page, 'No lab results yet', 'records-labs-empty');
  await pressButton(page, 'Your plan');
  await captureWithText(page, 'starts with you', 'records-plan-empty');

  await page.route('**/portal', route => route.abort());
  await navigateTo(page, 'Portal');
  await captureWithText(
    page,
    'We can’t reach the portal',
    'records-portal-error',
  );

  const download = new Promise(resolve =>
    page.route('**/documents/*/file', resolve, { times: 1 }),
  );
  await navigateTo(page, 'Document', { id: document.id });
  const route = await download;
  await captureScreen(page, 'records-pdf-loading');
  await route.fulfill({ status: 500 });
  await captureWithText(page, 'We couldn’t open this PDF', 'records-pdf-error');
  await setAirplaneMode(page, true);
  await captureWithText(page, 'needs a connection', 'records-pdf-offline');
});

test('records before the first note is signed', async ({
  arrange,
  openApp,
}) => {
  const visit = await arrange('visits.create_visit', {
    minutesAhead: -90,
    status: 'completed',
  });
  const page = await openApp(visit.patient);
  await openTab(page, 'Records');
  await openTab(page, 'Documents');
  await captureWithText(page, 'No documents yet', 'records-documents-empty');
  await navigateTo(page, 'VisitSummary', { id: visit.id });
  await captureWithText(page, 'Go back', 'records-summary-pending');
});

test('records that are long or retracted', async ({ arrange, openApp }) => {
  const clinician = await arrange('people.create_clinician');
  const { id: patientId, email } = await arrange('people.create_patient', {
    clinicianId: clinician.id,
  });
  await arrange('records.create_lab_result', { patientId, isRetracted: true });
  await arrange('records.create_lab_result', {
    patientId,
    test: 'Comprehensive pharmacogenomic panel, CYP2D6 and CYP2C19 type',
    value: 'Intermediate metabolizer',
    unit: '',
    range: 'Normal metabolizer',
  });
  const page = await openApp({ email });
  await openTab(page, 'Records');
  await openTab(page, 'Labs');
  await captureWithText(
    page,
    'A result was withdrawn',
    'records-labs-retracted',
  );
  await openCard(page, 'Comprehensive');
  await captureWithText(page, 'Usual range', 'records-lab-text');
});

test('the last of 500 lab results', async ({ arrange, openApp }) => {
  const { patient } = await createAssignedPatient(arrange);
  await arrange('records.create_weekly_lab_results', {
    patientId: patient.id,
    resultCount: 500,
  });
  const page = await openApp(patient);
  await openTab(page, 'Records');
  await openTab(page, 'Labs');
  await getVisibleText(page, /^1 ng\/mL/).waitFor();
  await scrollListTo(page, getVisibleText(page, '500 ng/mL'));
  await captureScreen(page, 'records-labs-500');
});

test('a note of 5,000 characters', async ({ arrange, openApp }) => {
  const { patient } = await createAssignedPatient(arrange);
  const paragraph = 'Worry has eased since the last visit. '.repeat(11);
  await arrange('records.create_signed_note', {
    patientId: patient.id,
    body: `${paragraph}\n\n`.repeat(12).trim(),
  });
  const page = await openApp(patient);
  await openTab(page, 'Records');
  await openCard(page, 'Worry has eased');
  await getVisibleText(page, 'Open PDF').scrollIntoViewIfNeeded();
  await captureScreen(page, 'records-summary-long');
  await openCard(page, 'Open PDF');
  await captureWithText(page, 'Page 1 of', 'records-summary-pdf-long');
});
