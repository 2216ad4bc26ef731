const { answerQuestions, selectAnswer } = require('./support/checkIns');
const { test, expect } = require('./support/fixtures');
const { createAssignedPatient } = require('./support/people');
const {
  getVisibleText,
  navigateTo,
  openTab,
  pressButton,
  setAirplaneMode,
} = require('./support/phone');

let clinician;
let patient;

test.beforeEach(async ({ arrange }) => {
  ({ clinician, patient } = await createAssignedPatient(arrange, {
    name: 'Jordan Beck',
  }));
});

test.afterAll(({ arrange }) => arrange('check_ins.delete_questionnaires'));

async function openSelfHarmQuestion(page) {
  await page.getByRole('button', { name: /Weekly check-in/ }).click();
  await answerQuestions(page, 6);
}

test('a self-harm answer reaches the open Schedule without a reload', async ({
  openApp,
}) => {
  const clinicianPage = await openApp(clinician);
  const patientPage = await openApp(patient);
  await expect(clinicianPage.getByRole('tab', { name: 'Week' })).toBeVisible();
  await openSelfHarmQuestion(patientPage);

  await selectAnswer(patientPage, 'Once or twice');

  await expect(
    clinicianPage.getByText('Safety alert: Jordan Beck'),
  ).toBeVisible();
});

test('a self-harm answer given offline is sent after a restart', async ({
  openApp,
}) => {
  const clinicianPage = await openApp(clinician);
  const patientPage = await openApp(patient);
  const unsentNotice = getVisibleText(
    patientPage,
    'Your answer is not sent yet',
  );
  await openSelfHarmQuestion(patientPage);
  await setAirplaneMode(patientPage, true);
  await selectAnswer(patientPage, 'On many days');
  await pressButton(patientPage, 'Back to my check-in');
  await patientPage.reload();
  await expect(unsentNotice).toBeVisible();

  await setAirplaneMode(patientPage, false);

  await expect(unsentNotice).toBeHidden();
  await expect(
    clinicianPage.getByText('Safety alert: Jordan Beck'),
  ).toBeVisible();
});

test('an alert leaves Schedule once it is acknowledged with a note', async ({
  arrange,
  openApp,
}) => {
  await arrange('check_ins.create_safety_alert', { patientId: patient.id });
  const page = await openApp(clinician);

  await pressButton(page, 'Review the alert for Jordan Beck');
  await page.getByLabel('Your note').fill('Called. Safety plan reviewed.');
  await pressButton(page, 'Acknowledge');

  await expect(page.getByRole('tab', { name: 'Week' })).toBeVisible();
  await expect(page.getByText('Safety alert: Jordan Beck')).toHaveCount(0);
});

test('an imported questionnaire is due before a visit and is scored', async ({
  arrange,
  openApp,
}) => {
  await arrange('check_ins.create_questionnaire', { instrument: 'phq9' });
  await arrange('scheduling.create_appointment', {
    patientId: patient.id,
    clinicianId: clinician.id,
    minutesAhead: 48 * 60,
  });
  const page = await openApp(patient);

  await page.getByRole('button', { name: /Depression check/ }).click();
  await answerQuestions(page, 8);
  await selectAnswer(page, 'Sometimes');
  await pressButton(page, 'Back to my check-in');
  await pressButton(page, 'Finish');

  await expect(page.getByText('Your score is 1 of 27')).toBeVisible();
});

test('a patient sets a dose time and logs the dose', async ({
  arrange,
  openApp,
}) => {
  await arrange('check_ins.create_medication', { patientId: patient.id });
  const page = await openApp(patient);
  await openTab(page, 'Check in');
  await page.getByRole('button', { name: /Set a reminder/ }).click();
  await pressButton(page, 'Add a time for Sertraline');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await page.getByRole('checkbox', { name: /Sertraline 50 mg/ }).click();

  const clinicianPage = await openApp(clinician);
  await navigateTo(clinicianPage, 'Chart', { patientId: patient.id });
  await expect(clinicianPage.getByText('1 of 1')).toBeVisible();
});
