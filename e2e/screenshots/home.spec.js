const { captureScreen } = require('../support/captureScreen');
const { API_URL } = require('../support/environment');
const { test, expect } = require('../support/fixtures');
const { openTab, pressButton, setAirplaneMode } = require('../support/phone');

test('Home of an active patient', async ({ arrange, openApp }) => {
  const { patient } = await arrange('demo.load_demo');
  const page = await openApp(patient);
  await expect(page.getByText('Your plan')).toBeVisible();
  await captureScreen(page, 'home-active');

  await setAirplaneMode(page, true);
  await captureScreen(page, 'home-offline');
  await setAirplaneMode(page, false);

  await page.getByText('Patient portal').scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-active-end');
});

test('Home before the first booking', async ({ arrange, openApp }) => {
  const page = await openApp(await arrange('people.create_patient'));
  await pressButton(page, 'Back');
  await expect(page.getByText('No visits yet')).toBeVisible();
  await captureScreen(page, 'home-empty');
});

test('Home before the evaluation, with long names', async ({
  arrange,
  openApp,
}) => {
  const clinician = await arrange('people.create_clinician', {
    name: 'Maximiliana Featherstonehaugh-Wolfeschlegel de la Cruz Ortiz',
  });
  const patient = await arrange('people.create_patient', {
    name: 'Oluwafunmilayo-Alexandrina Montgomery-Featherstonehaugh Díaz',
    clinicianId: clinician.id,
    isEmailVerified: false,
  });
  await arrange('scheduling.create_appointment', {
    patientId: patient.id,
    clinicianId: clinician.id,
    minutesAhead: 5 * 24 * 60,
    type: 'evaluation',
  });
  const page = await openApp(patient);
  await expect(page.getByText('Before your evaluation')).toBeVisible();
  await captureScreen(page, 'home-before-evaluation');

  await openTab(page, 'Appointments');
  await expect(page.getByRole('button', { name: 'Reschedule' })).toBeVisible();
  await pressButton(page, 'Book');
  await captureScreen(page, 'appointments-evaluation-first');
});

test('Home while loading and after a failure', async ({ arrange, openApp }) => {
  let failRequest;
  const failure = new Promise(resolve => (failRequest = resolve));
  const page = await openApp(await arrange('home.create_active_patient'), {
    routes: { [`${API_URL}/home`]: route => failure.then(() => route.abort()) },
  });
  await expect(page.getByRole('button', { name: 'Call 988' })).toBeVisible();
  await captureScreen(page, 'home-loading');

  failRequest();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'home-error');
});
