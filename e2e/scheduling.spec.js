const moment = require('moment-timezone');

const { joinCall, openVisitRoom } = require('./support/calls');
const { test, expect } = require('./support/fixtures');
const { createAssignedPatient } = require('./support/people');
const { getVisibleText, openTab, pressButton } = require('./support/phone');

/** Returns a clinician who offers evaluations every day at 9, 10 and 11 AM. */
async function createClinician(arrange) {
  const clinician = await arrange('people.create_clinician');
  await arrange('scheduling.set_daily_hours', {
    clinicianId: clinician.id,
    startHour: 9,
    endHour: 12,
  });
  return clinician;
}

async function createBookedPatient(arrange, clinician, time) {
  const patient = await arrange('people.create_patient');
  await arrange('scheduling.book_slot', {
    patientId: patient.id,
    clinicianId: clinician.id,
    ...time,
  });
  return patient;
}

async function openVisitDetails(page) {
  await openTab(page, 'Appointments');
  await pressButton(page, 'Details');
}

test('check 5: cancelling 20 hours ahead is blocked with the contact message', async ({
  arrange,
  openApp,
}) => {
  const { clinician, patient } = await createAssignedPatient(arrange);
  await arrange('scheduling.create_appointment', {
    patientId: patient.id,
    clinicianId: clinician.id,
    minutesAhead: 20 * 60,
  });
  const page = await openApp(patient);
  await openVisitDetails(page);

  await pressButton(page, 'Cancel visit');

  await expect(page.getByRole('dialog')).toContainText(
    'please contact your care team',
  );
  await pressButton(page, 'Contact care team');
  await expect(page.getByRole('textbox')).toHaveValue(
    /I need to cancel my visit on/,
  );
});

test('a patient moves a visit after losing their first choice', async ({
  arrange,
  openApp,
}) => {
  const clinician = await createClinician(arrange);
  const page = await openApp(
    await createBookedPatient(arrange, clinician, { daysAhead: 5, hour: 9 }),
  );
  await openTab(page, 'Appointments');
  await pressButton(page, 'Reschedule');
  await page.getByRole('radio', { name: '10:00 AM' }).click();
  await page.getByRole('button', { name: 'Continue with' }).click();

  await createBookedPatient(arrange, clinician, { daysAhead: 5, hour: 10 });
  await pressButton(page, 'Move visit');
  await expect(getVisibleText(page, 'Slot taken')).toBeVisible();

  await page.getByRole('radio', { name: '11:00 AM' }).click();
  await page.getByRole('button', { name: 'Continue with' }).click();
  await pressButton(page, 'Move visit');
  await expect(page.getByRole('heading', { name: '11:00 AM' })).toBeVisible();
});

test('a cancellation leads another patient to an earlier visit', async ({
  arrange,
  openApp,
}) => {
  const clinician = await createClinician(arrange);
  const waitingPage = await openApp(
    await createBookedPatient(arrange, clinician, { daysAhead: 20, hour: 9 }),
  );
  await openVisitDetails(waitingPage);
  await waitingPage
    .getByRole('switch', { name: 'Tell me if an earlier time opens' })
    .click();

  const cancellingPage = await openApp(
    await createBookedPatient(arrange, clinician, { daysAhead: 3, hour: 11 }),
  );
  await openVisitDetails(cancellingPage);
  await pressButton(cancellingPage, 'Cancel visit');
  await pressButton(cancellingPage, 'Yes, cancel visit');

  await waitingPage.getByRole('button', { name: /^Notification:/ }).click();
  await expect(
    waitingPage.getByRole('radio', { name: '11:00 AM' }),
  ).toBeChecked();
  await waitingPage.getByRole('button', { name: 'Continue with' }).click();
  await pressButton(waitingPage, 'Move visit');
  await expect(
    waitingPage.getByRole('heading', { name: '11:00 AM' }),
  ).toBeVisible();
});

test('the hours that a new clinician sets become a patient’s choices', async ({
  arrange,
  openApp,
}) => {
  const clinician = await arrange('people.create_clinician');
  const page = await openApp(clinician);
  await pressButton(page, 'Set hours');
  // A day that is not today, so that none of its slots has passed.
  const weekday = moment.tz('America/New_York').add(2, 'days').format('dddd');
  await page.getByRole('switch', { name: weekday }).click();
  await page.getByRole('button', { name: /^Until/ }).click();
  await page.getByLabel('Until', { exact: true }).fill('11:00');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save hours');
  await expect(getVisibleText(page, 'Hours saved')).toBeVisible();

  const patientPage = await openApp(
    await arrange('people.create_patient', { clinicianId: clinician.id }),
  );
  await openTab(patientPage, 'Appointments');
  await pressButton(patientPage, 'Book');

  await expect(patientPage.getByRole('radio', { name: /[AP]M/ })).toHaveText([
    '9:00 AM',
    '10:00 AM',
  ]);
});

test('an open Schedule shows that a patient has started waiting', async ({
  arrange,
  openApp,
}) => {
  const { clinician, patient } = await createAssignedPatient(arrange);
  const visit = await arrange('scheduling.create_appointment', {
    patientId: patient.id,
    clinicianId: clinician.id,
    minutesAhead: 0,
  });
  const schedulePage = await openApp(clinician);
  const entry = schedulePage.getByRole('button', { name: patient.name });
  await entry.waitFor();

  await joinCall(await openVisitRoom(await openApp(patient), visit));

  await expect(entry).toContainText(/in NY.*Waiting/);
});
