const moment = require('moment-timezone');

const { test, expect } = require('./support/fixtures');
const {
  addCardFront,
  answerAssessment,
  continueWithTime,
  fillDetails,
  fillField,
  fillInsurance,
  getChoice,
  selectOption,
} = require('./support/onboardingSteps');
const { getVisibleText, openCard, pressButton } = require('./support/phone');

const CLINICIAN_NAME = 'Lena Park';

/** Creates a payer whose only clinician is free at 10:00 and 11:00 AM, three days from now. */
function createNetwork(arrange, overrides) {
  const slotStart = moment
    .tz('America/New_York')
    .add(3, 'days')
    .hour(10)
    .startOf('hour');
  return arrange('onboarding.create_network', {
    clinicianName: CLINICIAN_NAME,
    slotStart,
    ...overrides,
  });
}

function createPatient(arrange, { payerName }, fields) {
  return arrange('onboarding.create_insured_patient', { payerName, ...fields });
}

test('a new patient gets from Welcome to a booked visit on Home', async ({
  arrange,
  openApp,
}) => {
  // In UTC this is already the next day.
  const slotStart = moment
    .tz('America/Los_Angeles')
    .add(3, 'days')
    .hour(17)
    .minute(30)
    .startOf('minute');
  const network = await createNetwork(arrange, { slotStart });
  const page = await openApp(null, { timezoneId: 'America/Los_Angeles' });

  await pressButton(page, 'Start assessment');
  await fillField(page, 'Email', `new-${Date.now()}@example.com`);
  await fillField(page, 'Password', 'quiet green mornings');
  await pressButton(page, 'Create account');
  await answerAssessment(page);
  await fillDetails(page);
  await pressButton(page, 'Continue');
  await fillInsurance(page, network);
  await addCardFront(page);
  await pressButton(page, 'See my matches');
  await openCard(page, CLINICIAN_NAME);
  await continueWithTime(page, '5:30 PM');
  await pressButton(page, 'Confirm');
  await pressButton(page, 'Go to Home');

  await expect(
    getVisibleText(page, `Evaluation with Dr. ${CLINICIAN_NAME}`),
  ).toBeVisible();
  await expect(
    getVisibleText(
      page,
      `${slotStart.format('dddd')}, 5:30 PM ${slotStart.zoneAbbr()}`,
    ),
  ).toBeVisible();
});

test('check 1: a patient in a state without licenses sees no matches and "Edit preferences"', async ({
  arrange,
  openApp,
}) => {
  const network = await createNetwork(arrange);
  const page = await openApp(
    await arrange('onboarding.create_patient_at_step', { step: 'assessment' }),
  );

  await answerAssessment(page);
  await fillDetails(page, { state: 'Wyoming' });
  await pressButton(page, 'Continue');
  await fillInsurance(page, network);
  await pressButton(page, 'See my matches');

  await expect(
    getVisibleText(page, 'None of our clinicians is licensed in Wyoming'),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Edit preferences' }),
  ).toBeVisible();
});

test('check 2: only the clinician who takes the payer is listed, as "In-network"', async ({
  arrange,
  openApp,
}) => {
  const network = await createNetwork(arrange);
  await createNetwork(arrange, { clinicianName: 'Omar Diaz' });

  const page = await openApp(await createPatient(arrange, network));

  await expect(
    page.getByRole('button', { name: CLINICIAN_NAME }),
  ).toContainText('In-network');
  await expect(page.getByText('Omar Diaz')).toHaveCount(0);
});

test('check 3: the second patient sees "Slot taken" and returns to the picker', async ({
  arrange,
  openApp,
}) => {
  const network = await createNetwork(arrange);
  const firstPage = await openApp(await createPatient(arrange, network));
  const secondPage = await openApp(await createPatient(arrange, network));
  for (const page of [firstPage, secondPage]) {
    await openCard(page, CLINICIAN_NAME);
    await continueWithTime(page, '10:00 AM');
  }

  await pressButton(firstPage, 'Confirm');
  await expect(getVisibleText(firstPage, 'You’re booked')).toBeVisible();
  await pressButton(secondPage, 'Confirm');

  await expect(getVisibleText(secondPage, 'Slot taken')).toBeVisible();
  await expect(getChoice(secondPage, '11:00 AM')).toBeVisible();
  await expect(getChoice(secondPage, '10:00 AM')).toHaveCount(0);
});

test('check 4: a slot held 6 minutes ago is open to others', async ({
  arrange,
  openApp,
}) => {
  const network = await createNetwork(arrange);
  const { email } = await createPatient(arrange, network);
  await arrange('onboarding.create_hold', { email, slotId: network.slotId });
  const page = await openApp(await createPatient(arrange, network));
  await openCard(page, CLINICIAN_NAME);
  await expect(getChoice(page, '11:00 AM')).toBeVisible();
  await expect(getChoice(page, '10:00 AM')).toHaveCount(0);

  await arrange('onboarding.age_hold', { slotId: network.slotId, minutes: 6 });
  await pressButton(page, 'Back');
  await openCard(page, CLINICIAN_NAME);

  await expect(getChoice(page, '10:00 AM')).toBeVisible();
});

test('correcting the state in "Edit preferences" brings matches', async ({
  arrange,
  openApp,
}) => {
  const network = await createNetwork(arrange);
  const page = await openApp(
    await createPatient(arrange, network, { state: 'WY' }),
  );

  await pressButton(page, 'Edit preferences');
  await page.getByRole('button', { name: 'Wyoming' }).click();
  await selectOption(page, 'State,', 'New York');
  await pressButton(page, 'Save');
  await pressButton(page, 'Done');

  await expect(
    page.getByRole('button', { name: CLINICIAN_NAME }),
  ).toBeVisible();
});

test('an interrupted assessment resumes at the same step', async ({
  arrange,
  openApp,
}) => {
  const page = await openApp(
    await arrange('onboarding.create_patient_at_step', { step: 'assessment' }),
  );
  await answerAssessment(page, ['Sleep', 'A few weeks']);
  await getChoice(page, 'Some days are hard').click();

  await page.reload();

  await expect(getChoice(page, 'Some days are hard')).toBeChecked();
});
