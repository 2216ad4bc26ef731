const { captureScreen, captureWithText } = require('../support/captureScreen');
const { API_URL } = require('../support/environment');
const { test } = require('../support/fixtures');
const {
  addCardFront,
  answerAssessment,
  fillDetails,
  fillField,
  fillInsurance,
  getChoice,
  selectOption,
} = require('../support/onboardingSteps');
const {
  navigateTo,
  openCard,
  pressButton,
  setAirplaneMode,
} = require('../support/phone');

function selectFirstTime(page) {
  return page.getByRole('radio', { name: /:\d\d/ }).first().click();
}

test.beforeEach(({ arrange }) => arrange('demo.load_demo'));

test('assessment', async ({ arrange, openApp }) => {
  const page = await openApp(
    await arrange('onboarding.create_patient_at_step', { step: 'assessment' }),
  );
  await getChoice(page, 'Anxiety').click();
  await getChoice(page, 'Sleep').click();
  await captureScreen(page, 'onboarding-assessment');
  await pressButton(page, 'Continue');
  await answerAssessment(page, ['A few months']);
  await setAirplaneMode(page, true);
  await captureWithText(
    page,
    'You’re offline',
    'onboarding-assessment-offline',
  );
});

test('assessment in Spanish', async ({ arrange, openApp }) => {
  const page = await openApp(
    await arrange('onboarding.create_patient_at_step', {
      step: 'assessment',
      language: 'es',
    }),
  );
  await captureWithText(page, 'Ansiedad', 'onboarding-assessment-spanish');
});

test('assessment that is loading or failed', async ({ arrange, openApp }) => {
  const url = `${API_URL}/assessment/questions`;
  const page = await openApp(
    await arrange('onboarding.create_patient_at_step', { step: 'assessment' }),
    { routes: { [url]: () => {} } },
  );
  await captureWithText(page, 'About you', 'onboarding-assessment-loading');
  await page.route(url, route => route.abort());
  await page.reload();
  await captureWithText(page, 'Retry', 'onboarding-assessment-error');
});

test('details added from Settings before the assessment', async ({
  arrange,
  openApp,
}) => {
  const page = await openApp(
    await arrange('onboarding.create_patient_at_step', { step: 'assessment' }),
  );
  await pressButton(page, 'Back');
  await pressButton(page, 'Settings');
  await captureWithText(page, 'Personal details', 'settings-no-profile');
  await openCard(page, 'Personal details');
  await fillDetails(page);
  await pressButton(page, 'Save');
  await captureWithText(page, 'Pharmacies', 'settings-details-saved');
});

test('details and insurance', async ({ arrange, openApp }) => {
  const page = await openApp(
    await arrange('onboarding.create_patient_at_step', { step: 'details' }),
  );
  await pressButton(page, 'Continue');
  await captureWithText(
    page,
    'We need your consent',
    'onboarding-details-errors',
  );
  await fillDetails(page);
  await captureScreen(page, 'onboarding-details');
  await pressButton(page, 'Read the telehealth consent');
  await captureScreen(page, 'onboarding-consent');
  await pressButton(page, 'I agree');
  await pressButton(page, 'Continue');
  await pressButton(page, 'See my matches');
  await captureScreen(page, 'onboarding-insurance-errors');
  await pressButton(page, 'Insurance company');
  await fillField(page, 'Search', 'health');
  await captureScreen(page, 'onboarding-insurance-payers');
  await pressButton(page, 'Close');
  await fillInsurance(page, { payerName: 'Aetna' });
  await addCardFront(page);
  await captureWithText(page, 'Front added', 'onboarding-insurance');
  await pressButton(page, 'Add back');
  await captureScreen(page, 'onboarding-insurance-photo-source');
  await pressButton(page, 'Close');
  await selectOption(page, 'Insurance company', 'My insurer isn’t listed');
  await fillField(page, 'Insurer’s name', 'Hudson Valley Mutual');
  await pressButton(page, 'See my matches');
  await captureWithText(page, 'No matches yet', 'booking-no-matches-payer');
  await navigateTo(page, 'Insurance', { isEditing: true });
  await captureWithText(page, 'Front added', 'onboarding-insurance-editing');
});

test('no matches and preferences', async ({ arrange, openApp }) => {
  const page = await openApp(
    await arrange('onboarding.create_insured_patient', {
      payerName: 'Aetna',
      state: 'WY',
    }),
  );
  await captureWithText(page, 'No matches yet', 'booking-no-matches-state');
  await pressButton(page, 'Edit preferences');
  await captureWithText(page, 'Your answers', 'onboarding-preferences');
  await page.getByRole('button', { name: 'Goals' }).click();
  await captureScreen(page, 'onboarding-preferences-answer');
});

test('matches and booking', async ({ arrange, openApp }) => {
  const page = await openApp(
    await arrange('onboarding.create_insured_patient', {
      payerName: 'Cigna',
      isEmailVerified: false,
    }),
  );
  await captureWithText(page, 'clinicians fit you', 'booking-matches');
  await openCard(page, 'Priya Natarajan');
  await selectFirstTime(page);
  await captureScreen(page, 'booking-clinician');
  await page.getByRole('button', { name: 'Continue with' }).click();
  await captureWithText(page, 'What to expect', 'booking-confirm');
  await setAirplaneMode(page, true);
  await captureWithText(page, 'You’re offline', 'booking-confirm-offline');
  await setAirplaneMode(page, false);
  const otherPatient = await arrange('onboarding.create_insured_patient', {
    payerName: 'Cigna',
  });
  await page.route(
    `${API_URL}/slots/*/hold`,
    async route => {
      const slotId = route.request().url().split('/').at(-2);
      await arrange('onboarding.create_hold', { ...otherPatient, slotId });
      await route.continue();
    },
    { times: 1 },
  );
  await pressButton(page, 'Confirm');
  await captureWithText(page, 'Slot taken', 'booking-slot-taken');
  await selectFirstTime(page);
  await page.getByRole('button', { name: 'Continue with' }).click();
  await pressButton(page, 'Confirm');
  await captureWithText(page, 'You’re booked', 'booking-done');
});

test('matches that are loading or failed', async ({ arrange, openApp }) => {
  const page = await openApp(
    await arrange('onboarding.create_insured_patient', { payerName: 'Cigna' }),
  );
  await page.route(`${API_URL}/matches`, () => {});
  await page.reload();
  await captureWithText(page, 'Your matches', 'booking-matches-loading');
  await page.route(`${API_URL}/matches`, route => route.abort());
  await page.reload();
  await captureWithText(page, 'Retry', 'booking-matches-error');
  await page.unroute(`${API_URL}/matches`);
  await page.route(`${API_URL}/clinicians/*`, () => {});
  await pressButton(page, 'Retry');
  await openCard(page, 'Priya Natarajan');
  await captureScreen(page, 'booking-clinician-loading');
});

test('Spanish, with a long name, no openings and rejected insurance', async ({
  arrange,
  openApp,
}) => {
  const clinicianName =
    'María Guadalupe Wolfeschlegelstein-Featherstonehaugh Quiñones';
  const { payerName } = await arrange('onboarding.create_network', {
    clinicianName,
    slotStart: '2099-01-05T15:00:00Z',
  });
  const page = await openApp(
    await arrange('onboarding.create_insured_patient', {
      payerName,
      language: 'es',
      rejectionReason: 'El plan terminó en mayo.',
    }),
  );
  await captureWithText(page, clinicianName, 'booking-matches-rejected');
  await openCard(page, clinicianName);
  await captureWithText(page, 'No hay horarios', 'booking-clinician-empty');
});

test('follow-up', async ({ arrange, openApp }) => {
  const { patient } = await arrange('demo.load_demo');
  const page = await openApp(patient);
  await navigateTo(page, 'Matches');
  await openCard(page, /Okafor.*Spanish/);
  await pressButton(page, 'Later dates');
  await selectFirstTime(page);
  await captureScreen(page, 'booking-clinician-follow-up');
});
