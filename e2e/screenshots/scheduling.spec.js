const { captureScreen, captureWithText } = require('../support/captureScreen');
const { API_URL } = require('../support/environment');
const { test } = require('../support/fixtures');
const { createAssignedPatient } = require('../support/people');
const {
  getVisibleText,
  navigateTo,
  openTab,
  pressButton,
  scrollListTo,
  setAirplaneMode,
} = require('../support/phone');

const LONG_PATIENT_NAME =
  'Maximiliana Guadalupe Featherstonehaugh-Villanueva de la Paz';
const LONG_CLINICIAN_NAME =
  'Bartholomew Alessandro Montgomery Wolfeschlegel-Papadopoulos';

async function createPeople(arrange, { patientName, clinicianName } = {}) {
  const { clinician, patient } = await createAssignedPatient(
    arrange,
    { name: patientName },
    { name: clinicianName },
  );
  const createVisit = fields =>
    arrange('scheduling.create_appointment', {
      patientId: patient.id,
      clinicianId: clinician.id,
      ...fields,
    });
  return { clinician, patient, createVisit };
}

test('appointments of the demo patient', async ({ arrange, openApp }) => {
  const { patient } = await arrange('demo.load_demo');
  const page = await openApp(patient);
  await openTab(page, 'Appointments');
  await captureWithText(page, 'Reschedule', 'appointments-list-upcoming');

  await page.getByRole('button', { name: 'Details' }).last().click();
  await captureScreen(page, 'appointments-detail-scheduled');
  await setAirplaneMode(page, true);
  await captureWithText(page, 'You’re offline', 'appointments-detail-offline');
  await setAirplaneMode(page, false);
  await pressButton(page, 'Cancel visit');
  await captureScreen(page, 'appointments-detail-cancel');
  await pressButton(page, 'Keep my visit');

  await pressButton(page, 'Reschedule');
  await page.getByRole('radio', { name: /[AP]M/ }).first().click();
  await captureScreen(page, 'appointments-reschedule-picker');
  await page.getByRole('button', { name: 'Continue with' }).click();
  await captureScreen(page, 'appointments-reschedule-confirm');
  await pressButton(page, 'Keep current time');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openTab(page, 'Past');
  await captureScreen(page, 'appointments-list-past');
  await page.getByRole('button', { name: 'Completed' }).first().click();
  await captureScreen(page, 'appointments-detail-completed');
});

test('appointments in other states', async ({ arrange, openApp }) => {
  const { patient, createVisit } = await createPeople(arrange, {
    clinicianName: LONG_CLINICIAN_NAME,
  });
  const page = await openApp(patient);
  await openTab(page, 'Appointments');
  await captureWithText(page, 'No upcoming visits', 'appointments-list-empty');
  await openTab(page, 'Past');
  await captureWithText(page, 'No past visits', 'appointments-list-past-empty');

  const cancelledVisit = await createVisit({
    minutesAhead: 3000,
    status: 'cancelled',
    cancellationReason: 'clinician',
    cancellationNote: 'I’m out sick that day. Please pick any time next week.',
  });
  await navigateTo(page, 'AppointmentDetail', { id: cancelledVisit.id });
  await captureWithText(page, 'out sick', 'appointments-detail-cancelled');

  const closedVisit = await createVisit({ minutesAhead: -40 });
  await navigateTo(page, 'AppointmentDetail', { id: closedVisit.id });
  await captureWithText(
    page,
    'The time to join has passed',
    'appointments-detail-join-closed',
  );

  const soonVisit = await createVisit({ minutesAhead: 1200 });
  await navigateTo(page, 'AppointmentDetail', { id: soonVisit.id });
  await getVisibleText(page, 'Add to calendar').waitFor();
  await pressButton(page, 'Cancel visit');
  await captureScreen(page, 'appointments-detail-late-cancel');
  await navigateTo(page, 'Reschedule', { id: soonVisit.id });
  await captureWithText(
    page,
    'can’t be moved here',
    'appointments-reschedule-unavailable',
  );

  await page.reload();
  await openTab(page, 'Appointments');
  await captureWithText(page, 'Details', 'appointments-list-long-name');
});

test('the last of 500 past visits', async ({ arrange, openApp }) => {
  const { patient } = await createPeople(arrange);
  await arrange('scheduling.create_weekly_past_visits', {
    patientId: patient.id,
    visitCount: 500,
  });
  const page = await openApp(patient);
  await captureWithText(page, 'No visit coming up', 'home-no-visit');
  await openTab(page, 'Appointments');
  await openTab(page, 'Past');
  await scrollListTo(page, getVisibleText(page, 'Evaluation · 60 min'));
  await captureScreen(page, 'appointments-list-500');
});

test('appointment loading and error', async ({ arrange, openApp }) => {
  const { patient } = await createPeople(arrange);
  const page = await openApp(patient);
  const id = crypto.randomUUID();
  const pendingRoute = new Promise(resolve =>
    page.route(`${API_URL}/appointments/${id}`, resolve),
  );
  await openTab(page, 'Appointments');
  await navigateTo(page, 'AppointmentDetail', { id });
  await captureScreen(page, 'appointments-detail-loading');
  await (await pendingRoute).abort();
  await captureWithText(page, 'Retry', 'appointments-detail-error');
});

test('schedule of the demo clinician', async ({ arrange, openApp }) => {
  const { clinician } = await arrange('demo.load_demo');
  const page = await openApp(clinician);
  await captureWithText(page, 'Sam Kowalski', 'schedule-day');
  await openTab(page, 'Week');
  await pressButton(page, 'Next week');
  await captureWithText(page, 'Follow-up', 'schedule-week');

  await page.getByRole('button', { name: 'Availability' }).click();
  await captureWithText(page, 'Evaluations', 'availability-hours');
  await page.getByRole('button', { name: 'Evaluations' }).first().click();
  await captureScreen(page, 'availability-hours-edit');
  await pressButton(page, 'Done');
  await openTab(page, 'Time off');
  await pressButton(page, 'Add time off');
  await page.getByRole('switch', { name: 'All day' }).click();
  await captureScreen(page, 'availability-time-off-add');
});

test('schedule in other states', async ({ arrange, openApp }) => {
  const { clinician, createVisit } = await createPeople(arrange, {
    patientName: LONG_PATIENT_NAME,
    clinicianName: LONG_CLINICIAN_NAME,
  });
  const page = await openApp(clinician);
  await captureWithText(page, 'Set your weekly hours', 'schedule-empty');

  await createVisit({ minutesAhead: -3000, status: 'completed' });
  await createVisit({ minutesAhead: 24 * 60 });
  const lateVisit = await createVisit({ minutesAhead: -16 });
  await arrange('scheduling.set_daily_hours', {
    clinicianId: clinician.id,
    startHour: 9,
    endHour: 14,
    visitType: 'follow_up',
  });
  await page.reload();
  await captureWithText(page, 'Join visit', 'schedule-long-names');

  await navigateTo(page, 'AppointmentDetail', { id: lateVisit.id });
  await captureWithText(page, 'Mark as no-show', 'schedule-visit-late');
  await pressButton(page, 'Cancel visit');
  await captureScreen(page, 'schedule-visit-cancel');
  await pressButton(page, 'Close');
  await pressButton(page, 'Record as held by phone');
  await captureScreen(page, 'schedule-visit-held-by-phone');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Record' })
    .click();
  await captureWithText(page, 'Visit note', 'schedule-visit-completed');
  await pressButton(page, 'Book a follow-up');
  await page.getByRole('radio', { name: /[AP]M/ }).first().click();
  await captureScreen(page, 'schedule-book-follow-up');

  await navigateTo(page, 'Availability');
  await openTab(page, 'Time off');
  await captureWithText(
    page,
    'No time off planned',
    'availability-time-off-empty',
  );
  await pressButton(page, 'Add time off');
  await pressButton(page, 'Save time off');
  await captureWithText(
    page,
    '1 visit is still booked',
    'availability-time-off-overlap',
  );
});

test('schedule in Spanish', async ({ arrange, openApp }) => {
  const clinician = await arrange('people.create_clinician', {
    user__language: 'es',
  });
  const patient = await arrange('people.create_patient', {
    clinicianId: clinician.id,
  });
  await arrange('scheduling.create_appointment', {
    patientId: patient.id,
    clinicianId: clinician.id,
    minutesAhead: 0,
    type: 'evaluation',
  });
  const page = await openApp(clinician, { locale: 'es-US' });
  await captureWithText(page, 'Entrar a la cita', 'schedule-day-spanish');
});
