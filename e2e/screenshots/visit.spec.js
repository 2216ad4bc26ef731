const { joinCall, leaveCall, openVisitRoom } = require('../support/calls');
const { captureScreen, captureWithText } = require('../support/captureScreen');
const { test } = require('../support/fixtures');
const {
  getField,
  getVisibleText,
  navigateTo,
  pressButton,
  setAirplaneMode,
} = require('../support/phone');
const { installPortraitCamera } = require('../support/portraitCamera');

// A call's first frames are blurred.
const ENCODER_RAMP_UP_MS = 3000;

async function openRoomWithPortrait(page, visit, role = 'patient') {
  await installPortraitCamera(page, role);
  return openVisitRoom(page, visit);
}

function captureState(page, text, name) {
  return captureWithText(page, text, `visit-${name}`);
}

test('visit: before the call', async ({ arrange, openApp }) => {
  const visit = await arrange('visits.create_visit', { minutesAhead: 25 });
  const page = await openRoomWithPortrait(await openApp(visit.patient), visit);
  await captureState(page, 'You’re early', 'ready-early');
  await pressButton(page, 'Change location');
  await captureState(page, 'Where are you today?', 'ready-location');
  await pressButton(page, 'Close');
  await pressButton(page, 'Test camera and mic');
  await captureState(page, 'It picks up sound', 'device-test');
});

test('visit: loading and error', async ({ arrange, openApp }) => {
  const visit = await arrange('visits.create_visit');
  const page = await openApp(visit.patient);
  const pendingRoutes = [];
  await page.route('**/room', route => pendingRoutes.push(route));
  await page.getByRole('tab').first().waitFor();
  await navigateTo(page, 'VisitRoom', { id: visit.id });
  await captureState(page, 'Get ready', 'ready-loading');
  await pendingRoutes[0].abort();
  await captureState(page, 'We couldn’t load this', 'ready-error');
});

test('visit: alone, without a camera and with a long name', async ({
  arrange,
  openApp,
}) => {
  const visit = await arrange('visits.create_visit', {
    clinicianName:
      'Maria Guadalupe Fernanda de los Santos Villanueva-Rutherford',
  });
  const page = await openRoomWithPortrait(
    await openApp(visit.patient, { permissions: ['microphone'] }),
    visit,
  );
  await captureState(page, 'Camera access is off', 'ready-denied');
  await joinCall(page);
  await getVisibleText(page, 'Waiting for').waitFor();
  await arrange('visits.advance_time', {
    appointmentId: visit.id,
    minutes: 11,
  });
  await captureState(page, 'Sorry for the wait', 'call-waiting-long');
  await pressButton(page, 'Turn camera on');
  await captureState(page, 'Your camera didn’t start', 'call-camera-failed');
  await pressButton(page, 'Close');
  await setAirplaneMode(page, true);
  await captureState(page, 'We’ll reconnect you', 'call-offline');
  await setAirplaneMode(page, false);
  await pressButton(page, 'Leave');
  await captureState(page, 'Stay', 'call-leave');
  await pressButton(page, 'Stay');
  await leaveCall(page);
  await captureState(page, 'You left the visit', 'ended-left');
  await pressButton(page, 'Rejoin visit');
  await joinCall(page);
  await arrange('visits.advance_time', {
    appointmentId: visit.id,
    minutes: -120,
  });
  await captureState(page, 'This visit was moved', 'ended-moved');
});

test('visit: connecting and unreachable', async ({ arrange, openApp }) => {
  const visit = await arrange('visits.create_visit');
  const page = await openApp(visit.patient);
  await page.routeWebSocket(/socket\.io/, () => {});
  await page.reload();
  await joinCall(await openRoomWithPortrait(page, visit));
  await captureState(page, 'Connecting…', 'call-connecting');
  await captureState(page, 'We can’t reach your visit', 'call-unreachable');
});

test('visit: both participants', async ({ arrange, openApp }) => {
  const visit = await arrange('visits.create_visit');
  const clinician = await openRoomWithPortrait(
    await openApp(visit.clinician),
    visit,
    'clinician',
  );
  await captureState(clinician, 'Visit with Maya', 'ready-clinician');
  await joinCall(clinician);
  await captureState(clinician, 'Waiting for Maya', 'call-waiting-clinician');
  const patient = await openRoomWithPortrait(
    await openApp(visit.patient),
    visit,
  );
  await captureState(patient, 'Dr. Okafor is here', 'ready');

  await pressButton(patient, 'Change location');
  await pressButton(patient, 'State, New York');
  await patient
    .getByRole('dialog')
    .last()
    .getByPlaceholder('Search')
    .fill('Vermont');
  await patient.getByText('Vermont').click();
  await patient
    .getByLabel('Street address and city')
    .fill('12 Birch Lane, Stowe');
  await patient.getByLabel('Emergency contact’s name').fill('Ana Reyes');
  await patient.getByLabel('Emergency contact’s phone').fill('518 555 0123');
  await pressButton(patient, 'Save');
  await captureState(patient, 'isn’t licensed in Vermont', 'ready-unlicensed');

  await joinCall(patient);
  await getVisibleText(patient, 'Encrypted ·').waitFor();
  await patient.waitForTimeout(ENCODER_RAMP_UP_MS);
  await captureScreen(patient, 'visit-call');
  await pressButton(patient, 'Mute');
  await captureState(clinician, 'Maya is muted', 'call-clinician');
  await patient.evaluate(() => {
    const lossReport = {
      type: 'remote-inbound-rtp',
      kind: 'audio',
      fractionLost: 0.3,
    };
    window.peerConnections.at(-1).getStats = async () =>
      new Map([['loss', lossReport]]);
  });
  await captureState(patient, 'Weak connection', 'call-poor');
  await pressButton(patient, 'Use audio only');
  await captureState(patient, 'Video is paused', 'call-audio-only');
  await captureState(clinician, 'Maya’s camera is off', 'call-peer-camera-off');

  await pressButton(clinician, 'Patient');
  await captureState(clinician, 'Emergency contact', 'call-patient-info');
  await pressButton(clinician, 'Close');
  await pressButton(clinician, 'Chart');
  await captureState(clinician, 'Summary', 'call-minimized');
  await pressButton(clinician, 'Return to visit');
  await pressButton(clinician, 'Leave');
  await captureState(
    clinician,
    'Leave or end the visit?',
    'call-leave-clinician',
  );
  await pressButton(clinician, 'End visit');
  await captureState(clinician, 'Visit completed', 'ended-clinician');
  await captureState(patient, 'Your visit has ended', 'ended');
});

test('visit: completed, with the next one booked', async ({
  arrange,
  openApp,
}) => {
  const visit = await arrange('visits.create_visit', {
    minutesAhead: -40,
    status: 'completed',
  });
  await arrange('scheduling.create_appointment', {
    patientId: visit.patient.id,
    clinicianId: visit.clinician.id,
    minutesAhead: 28 * 24 * 60,
  });
  const patient = await openApp(visit.patient);
  await navigateTo(patient, 'VisitRoom', { id: visit.id });
  await captureState(patient, 'The next visit is booked', 'ended-booked');

  const clinician = await openApp(visit.clinician);
  await navigateTo(clinician, 'VisitRoom', { id: visit.id });
  await pressButton(clinician, 'Write visit note');
  await getField(clinician, 'Note').fill('Worry has eased.');
  await pressButton(clinician, 'Sign note');
  await pressButton(clinician, 'Sign and publish');
  await getVisibleText(clinician, 'Add an addendum').waitFor();
  await pressButton(clinician, 'Back');
  await captureState(clinician, 'Your note is signed', 'ended-signed');
});

test('visit: cancelled with a note', async ({ arrange, openApp }) => {
  const visit = await arrange('visits.create_visit', {
    status: 'cancelled',
    cancellationReason: 'clinician',
    cancellationNote: 'I’m unwell today. Please book another time this week.',
  });
  const page = await openApp(visit.patient);
  await navigateTo(page, 'VisitRoom', { id: visit.id });
  await captureState(page, 'I’m unwell today', 'ended-cancelled');
});
