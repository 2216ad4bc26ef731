const { captureScreen, captureWithText } = require('../support/captureScreen');
const { answerQuestions, selectAnswer } = require('../support/checkIns');
const { test, expect } = require('../support/fixtures');
const { createAssignedPatient } = require('../support/people');
const {
  navigateTo,
  openCard,
  openTab,
  pressButton,
  setAirplaneMode,
} = require('../support/phone');

const TAB_ROUTES = /\/(trends|dose-schedule|check-ins\/status)$/;
const LONG_NAME =
  'María de los Ángeles Featherstonehaugh-Cholmondeley Oyelaran';

test.afterEach(({ arrange }) => arrange('check_ins.delete_questionnaires'));

test('check-in tab', async ({ arrange, openApp }) => {
  const { patient } = await arrange('demo.load_demo');
  const page = await openApp(patient);
  await openTab(page, 'Check in');
  await expect(page.getByText('of 27 · Mild')).toBeVisible();
  await captureScreen(page, 'check-in-tab');
  await pressButton(page, 'Show as a list');
  await captureScreen(page, 'check-in-tab-list');

  await openTab(page, 'Mood');
  await page.getByRole('checkbox').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'check-in-tab-mood');

  await pressButton(page, 'Edit dose reminders');
  await captureScreen(page, 'check-in-dose-times');
  await pressButton(page, 'Add a time for Sertraline');
  await captureScreen(page, 'check-in-dose-time-sheet');
});

test('check-in tab states', async ({ arrange, openApp }) => {
  const { patient } = await createAssignedPatient(arrange);
  const page = await openApp(patient);
  const pendingRoutes = [];
  await page.route(TAB_ROUTES, route => pendingRoutes.push(route));
  await openTab(page, 'Check in');
  await captureScreen(page, 'check-in-tab-loading');

  await page.route(TAB_ROUTES, route => route.abort());
  await Promise.all(pendingRoutes.map(route => route.abort()));
  await expect(page.getByText('We couldn’t load the trends')).toBeVisible();
  await captureScreen(page, 'check-in-tab-error');

  await page.unroute(TAB_ROUTES);
  await page.reload();
  await openTab(page, 'Check in');
  await captureScreen(page, 'check-in-tab-empty');
  await selectAnswer(page, 'Awful');
  await captureWithText(page, '1 day logged', 'check-in-tab-first-mood');
  await navigateTo(page, 'DoseTimes');
  await captureWithText(page, 'No medication', 'check-in-dose-times-empty');
  await pressButton(page, 'Back');
  await setAirplaneMode(page, true);
  await captureWithText(page, 'You’re offline', 'check-in-tab-offline');
});

test('check-in form', async ({ arrange, openApp }) => {
  const { patient } = await createAssignedPatient(arrange);
  const page = await openApp(patient);
  await page.getByRole('button', { name: /Weekly check-in/ }).click();
  await answerQuestions(page, 5);
  await selectAnswer(page, 'Small steps');
  await captureScreen(page, 'check-in-form-question');

  await pressButton(page, 'Continue');
  await setAirplaneMode(page, true);
  await selectAnswer(page, 'Once or twice');
  await captureScreen(page, 'check-in-form-crisis-help');
  await pressButton(page, 'Back to my check-in');
  await captureScreen(page, 'check-in-form-offline');

  await setAirplaneMode(page, false);
  await pressButton(page, 'Finish');
  await expect(page.getByText('Thanks for checking in')).toBeVisible();
  await captureScreen(page, 'check-in-form-done');
});

test('check-ins in the chart', async ({ arrange, openApp }) => {
  const { clinician } = await arrange('demo.load_demo');
  const page = await openApp(clinician);
  await expect(page.getByText('Safety alert: Jordan Beck')).toBeVisible();
  await captureScreen(page, 'check-in-alert-banner');
  await pressButton(page, 'Review the alert for Jordan Beck');
  await expect(page.getByLabel('Your note')).toBeVisible();
  await captureScreen(page, 'check-in-alert-open');
  await pressButton(page, 'Chart');
  await expect(page.getByText('PHQ-9: 13 to 16')).toBeVisible();
  await captureScreen(page, 'check-in-progress-card-one-marker');

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openTab(page, 'Patients');
  await page.getByRole('button', { name: /Maya Reyes/ }).click();
  await expect(page.getByText('PHQ-9: 17 to 8')).toBeVisible();
  await pressButton(page, 'Previous medication change');
  await pressButton(page, 'Previous medication change');
  await captureScreen(page, 'check-in-progress-card');
  await page.getByRole('button', { name: /Check-ins/ }).click();
  await page.getByText('Real progress').scrollIntoViewIfNeeded();
  await captureScreen(page, 'check-in-history');
});

test('history with an alert and imported wording', async ({
  arrange,
  openApp,
}) => {
  const { clinician } = await arrange('demo.load_demo');
  await arrange('check_ins.create_questionnaire');
  const page = await openApp(clinician);
  await openTab(page, 'Patients');
  await openCard(page, /Jordan Beck.*New Jersey/);
  await openCard(page, 'Check-ins');
  await captureWithText(page, 'Sample item 9', 'check-in-history-alert');
  await page.getByText('Sample item 9').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'check-in-history-wording');
});

test('acknowledged safety alert', async ({ arrange, openApp }) => {
  const clinician = await arrange('people.create_clinician');
  const patient = await arrange('people.create_patient', {
    name: LONG_NAME,
    clinicianId: clinician.id,
  });
  const alert = await arrange('check_ins.create_safety_alert', {
    patientId: patient.id,
  });
  const page = await openApp(clinician);
  await navigateTo(page, 'SafetyAlert', alert);
  await page
    .getByLabel('Your note')
    .fill('Reached by phone. No plan or intent. Safety plan reviewed.');
  await pressButton(page, 'Acknowledge');
  await expect(page.getByRole('tab', { name: 'Week' })).toBeVisible();

  await navigateTo(page, 'SafetyAlert', alert);
  await expect(page.getByText(/Acknowledged by/)).toBeVisible();
  await captureScreen(page, 'check-in-alert-acknowledged');
});

test('questionnaire in Spanish', async ({ arrange, openApp }) => {
  const item = {
    text: 'Una pregunta de muestra, tan larga como la más larga. '.repeat(3),
    options: ['Nunca', 'A veces', 'A menudo', 'Siempre'],
  };
  await arrange('check_ins.create_questionnaire', {
    instrument: 'gad7',
    items: Array(7).fill(item),
  });
  const clinician = await arrange('people.create_clinician');
  const page = await openApp(
    await arrange('people.create_patient', {
      clinicianId: clinician.id,
      language: 'es',
    }),
  );
  await openTab(page, 'Chequeo');
  await navigateTo(page, 'CheckInForm', { kind: 'gad7' });
  await answerQuestions(page, 6, 'Continuar');
  await selectAnswer(page, 'A menudo');
  await captureScreen(page, 'check-in-questionnaire-spanish');

  await pressButton(page, 'Terminar');
  await expect(page.getByText(/Tu puntaje/)).toBeVisible();
  await captureScreen(page, 'check-in-questionnaire-done-spanish');
  await pressButton(page, 'Listo');
  await captureScreen(page, 'check-in-tab-spanish');
});
