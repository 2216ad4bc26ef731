const { captureScreen, captureWithText } = require('../support/captureScreen');
const { test } = require('../support/fixtures');
const {
  getVisibleText,
  navigateTo,
  openCard,
  openTab,
  pressButton,
  setAirplaneMode,
} = require('../support/phone');

async function openDemoPatients({ arrange, openApp }) {
  const { clinician } = await arrange('demo.load_demo');
  const page = await openApp(clinician);
  await openTab(page, 'Patients');
  return page;
}

test('chart summary and notes', async ({ arrange, openApp }) => {
  const page = await openDemoPatients({ arrange, openApp });
  await captureWithText(page, '32 · New York', 'chart-patients');
  await page.getByLabel('Search by name').fill('Nobody');
  await captureWithText(page, 'Nothing matches', 'chart-patients-no-match');
  await page.getByLabel('Search by name').clear();
  await openCard(page, /Maya Reyes.*New York/);
  await captureWithText(page, 'Stay on sertraline', 'chart-summary');
  await getVisibleText(page, 'Last note').scrollIntoViewIfNeeded();
  await captureScreen(page, 'chart-summary-scrolled');
  await pressButton(page, 'Edit plan');
  await captureWithText(page, 'Add a goal', 'chart-plan');
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit allergies');
  await page.getByRole('radio', { name: 'Has allergies' }).click();
  await captureScreen(page, 'chart-allergies');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await openTab(page, 'Notes');
  await captureWithText(page, 'Mild nausea', 'chart-notes');
  await openCard(page, 'Mild nausea');
  await captureWithText(page, 'Next steps', 'chart-note-signed');
  await pressButton(page, 'Add an addendum');
  await captureScreen(page, 'chart-addendum');
});

test('chart records and their forms', async ({ arrange, openApp }) => {
  const page = await openDemoPatients({ arrange, openApp });
  await openCard(page, /Maya Reyes.*New York/);
  await openTab(page, 'Records');
  await captureWithText(page, 'TSH', 'chart-records');
  await openCard(page, 'TSH');
  await captureWithText(page, 'Usual range', 'chart-lab');
  await pressButton(page, 'Retract');
  await captureScreen(page, 'chart-retract');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await openCard(page, 'Getting back to sleep');
  await captureWithText(page, 'Page 1 of', 'chart-document');
  await pressButton(page, 'Back');
  await pressButton(page, 'Upload');
  await captureScreen(page, 'chart-add-record');
  await openCard(page, 'Post a lab result');
  await captureScreen(page, 'chart-post-lab');
  await pressButton(page, 'Back');
  await pressButton(page, 'Upload');
  await openCard(page, 'Upload a PDF');
  await pressButton(page, 'Upload and share');
  await captureScreen(page, 'chart-upload-invalid');
  await pressButton(page, 'Back');
  await pressButton(page, 'Upload');
  await openCard(page, 'Share education');
  await captureWithText(page, 'Settling a wave', 'chart-education');
  await openCard(page, 'Settling a wave');
  await captureWithText(page, 'Page 1 of', 'chart-education-preview');
});

test('chart while loading, after a failure and offline', async ({
  arrange,
  openApp,
}) => {
  const page = await openDemoPatients({ arrange, openApp });
  const heldRoute = new Promise(resolve =>
    page.route('**/patients/*/chart', resolve, { times: 1 }),
  );
  await openCard(page, /Maya Reyes.*New York/);
  const route = await heldRoute;
  await captureScreen(page, 'chart-loading');
  await route.abort();
  await captureWithText(page, 'Retry', 'chart-error');
  await pressButton(page, 'Retry');
  await getVisibleText(page, 'PHQ-9: 17 to 8').waitFor();
  await setAirplaneMode(page, true);
  await captureWithText(page, 'You’re offline', 'chart-offline');
});

test('chart of a new patient with a long name', async ({
  arrange,
  openApp,
}) => {
  const clinician = await arrange('people.create_clinician');
  const page = await openApp(clinician);
  await openTab(page, 'Patients');
  await captureWithText(page, 'No patients yet', 'chart-patients-empty');

  const patient = await arrange('people.create_patient', {
    name: 'María de los Ángeles Featherstonehaugh-Wolfeschlegel Quiñones',
    clinicianId: clinician.id,
  });
  await arrange('scheduling.create_appointment', {
    patientId: patient.id,
    clinicianId: clinician.id,
    minutesAhead: -90,
    status: 'completed',
  });
  await navigateTo(page, 'Chart', { patientId: patient.id });
  await captureWithText(page, 'No plan summary yet', 'chart-summary-empty');
  await openCard(page, 'No weekly check-in yet');
  await captureWithText(page, 'No check-ins yet', 'check-in-history-empty');
  await pressButton(page, 'Back');
  await openTab(page, 'Notes');
  await captureWithText(page, 'No signed notes', 'chart-notes-empty');
  await openTab(page, 'Meds');
  await captureWithText(page, 'Start medication', 'chart-medications-empty');
  await openTab(page, 'Records');
  await captureWithText(page, 'No documents yet', 'chart-records-empty');
  await pressButton(page, 'Add visit note');
  await captureWithText(page, 'Saves as you type', 'chart-note-empty');
  const noteField = page.getByRole('textbox', { name: 'Note', exact: true });
  await noteField.fill('Worry has eased since the last visit. '.repeat(132));
  await captureWithText(page, 'Draft saved', 'chart-note-long');
  await pressButton(page, 'Sign note');
  await captureWithText(page, 'Sign this note?', 'chart-note-confirm');
  await pressButton(page, 'Keep editing');
  await setAirplaneMode(page, true);
  await noteField.fill('Worry has eased. Still waking at night.');
  await captureWithText(page, 'Saved on this phone', 'chart-note-offline');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await captureWithText(page, 'only on this phone', 'chart-note-sign-out');
});
