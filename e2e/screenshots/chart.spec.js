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
  await openTab(page, 'Records');
  await captureWithText(page, 'No documents yet', 'chart-records-empty');
  await pressButton(page, 'Add visit note');
  await captureWithText(page, 'Saves as you type', 'chart-note-empty');
  const noteField = page.getByRole('textbox', { name: 'Note', exact: true });
  await noteField.fill('Worry has eased since the last visit. '.repeat(132));
  await pressButton(page, 'Sign note');
  await captureWithText(page, 'Draft saved', 'chart-note-confirm');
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
