const { expect, test } = require('./support/fixtures');
const { createAssignedPatient } = require('./support/people');
const {
  chooseFile,
  getVisibleText,
  navigateTo,
  openTab,
  pressButton,
  setAirplaneMode,
} = require('./support/phone');

async function createCompletedVisit(arrange, name) {
  const { clinician, patient } = await createAssignedPatient(arrange, { name });
  const visit = await arrange('scheduling.create_appointment', {
    patientId: patient.id,
    clinicianId: clinician.id,
    minutesAhead: -90,
    status: 'completed',
  });
  return { clinician, patient, visit };
}

/** The preview labels each rendered page with the text that pdf.js read from it. */
const getPdfPage = (page, text) => page.getByRole('img', { name: text });
const getNoteField = page =>
  page.getByRole('textbox', { name: 'Note', exact: true });

test('check 11: tapping an education document opens the PDF in the app', async ({
  arrange,
  openApp,
}) => {
  const { patient } = await createCompletedVisit(arrange);
  await arrange('records.create_document', {
    patientId: patient.id,
    title: 'Getting back to sleep',
  });
  const page = await openApp(patient);

  await page.getByRole('button', { name: 'Getting back to sleep' }).click();

  await expect(getPdfPage(page, 'Getting back to sleep')).toBeVisible();
  expect(page.context().pages()).toHaveLength(1);
});

test('Retry opens a PDF whose first download got 500', async ({
  arrange,
  openApp,
}) => {
  const { patient } = await createCompletedVisit(arrange);
  await arrange('records.create_document', {
    patientId: patient.id,
    title: 'Getting back to sleep',
  });
  const page = await openApp(patient);
  await page.route(
    '**/documents/*/file',
    route => route.fulfill({ status: 500, json: { code: 'server_error' } }),
    { times: 1 },
  );
  await page.getByRole('button', { name: 'Getting back to sleep' }).click();

  await pressButton(page, 'Retry');

  await expect(getPdfPage(page, 'Getting back to sleep')).toBeVisible();
});

test('Home counts one new result after one of two is opened', async ({
  arrange,
  openApp,
}) => {
  const { patient } = await createCompletedVisit(arrange);
  await arrange('records.create_lab_result', {
    patientId: patient.id,
    test: 'Ferritin',
  });
  await arrange('records.create_lab_result', {
    patientId: patient.id,
    test: 'Folate',
  });
  const page = await openApp(patient);
  await page
    .getByRole('button', { name: /Lab results/ })
    .filter({ hasText: '2 new' })
    .click();

  await page.getByRole('button', { name: 'Ferritin' }).click();
  await pressButton(page, 'Back');
  await openTab(page, 'Home');

  await expect(getVisibleText(page, '1 new')).toBeVisible();
});

test('a signed note reaches the patient as a summary and a PDF', async ({
  arrange,
  openApp,
}) => {
  const { clinician, patient } = await createCompletedVisit(
    arrange,
    'Nguyễn Thị Ánh',
  );
  const clinicianPage = await openApp(clinician);
  await openTab(clinicianPage, 'Patients');
  await clinicianPage.getByLabel('Search by name').fill('nguyen');
  await clinicianPage
    .getByRole('button', { name: /Nguyễn Thị Ánh.*New York/ })
    .click();
  await pressButton(clinicianPage, 'Add visit note');
  await getNoteField(clinicianPage).fill('Sleeps <6 hours & wakes early.');
  await pressButton(clinicianPage, 'Sign note');
  await pressButton(clinicianPage, 'Sign and publish');
  await pressButton(clinicianPage, 'Add an addendum');
  await clinicianPage
    .getByLabel('Correction or addition')
    .fill('Naps on weekends.');
  await pressButton(clinicianPage, 'Sign addendum');
  await pressButton(clinicianPage, 'Sign and publish');
  await expect(getVisibleText(clinicianPage, /^Addendum from/)).toBeVisible();

  const page = await openApp(patient);
  await openTab(page, 'Records');
  await page
    .getByRole('button', { name: 'Sleeps <6 hours & wakes early.' })
    .click();
  await expect(getVisibleText(page, 'Naps on weekends.')).toBeVisible();
  await page.getByRole('button', { name: 'Open PDF' }).click();

  await expect(
    getPdfPage(
      page,
      /Nguyễn Thị Ánh.*Sleeps <6 hours & wakes early.*Naps on weekends/,
    ),
  ).toBeVisible();
});

test('a note typed offline survives a restart and reaches another device', async ({
  arrange,
  openApp,
}) => {
  const { clinician, visit } = await createCompletedVisit(arrange);
  const page = await openApp(clinician);
  await navigateTo(page, 'VisitNote', { appointmentId: visit.id });
  await getNoteField(page).waitFor();
  await setAirplaneMode(page, true);
  await getNoteField(page).pressSequentially('Typed on a train.');
  await getVisibleText(page, 'Saved on this phone').waitFor();

  await page.reload();
  await page.getByRole('tab', { name: 'Patients' }).waitFor();
  const save = page.waitForResponse(
    response =>
      response.request().method() === 'PUT' && response.url().endsWith('/note'),
  );
  await setAirplaneMode(page, false);
  await save;

  const otherPage = await openApp(clinician);
  await navigateTo(otherPage, 'VisitNote', { appointmentId: visit.id });
  await expect(getNoteField(otherPage)).toHaveValue('Typed on a train.');
});

test('an upload that is not a PDF is refused, and a real one is then shared', async ({
  arrange,
  openApp,
}) => {
  const { clinician, patient } = await createCompletedVisit(arrange);
  const { path } = await arrange('records.create_document', {
    patientId: patient.id,
  });
  const page = await openApp(clinician);
  await navigateTo(page, 'Chart', { patientId: patient.id });
  await pressButton(page, 'Upload');
  await page.getByRole('button', { name: 'Upload a PDF' }).click();
  await page.getByLabel('Title').fill('Work letter');

  await chooseFile(page, 'Choose a PDF', {
    name: 'letter.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('plain text'),
  });
  await pressButton(page, 'Upload and share');
  await expect(
    getVisibleText(page, 'That file isn’t a PDF we can read.'),
  ).toBeVisible();

  await chooseFile(page, 'letter.pdf', path);
  await pressButton(page, 'Upload and share');
  await expect(
    page.getByRole('button', { name: /Work letter.*1 page/ }),
  ).toBeVisible();
});
