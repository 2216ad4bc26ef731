const {
  expectIncoming,
  expectAudioAndVideo,
  instrumentWebrtc,
  joinCall,
  leaveCall,
  openVisitRoom,
} = require('./support/calls');
const { test, expect } = require('./support/fixtures');
const { getVisibleText, pressButton } = require('./support/phone');

test('check 6: Join is disabled 12 minutes ahead, and at 9 minutes the video connects', async ({
  arrange,
  openApp,
}) => {
  const visit = await arrange('visits.create_visit', { minutesAhead: 12 });
  const patient = await openApp(visit.patient);
  await expect(
    patient.getByRole('button', { name: /^Join at/ }),
  ).toBeDisabled();

  await arrange('visits.advance_time', { appointmentId: visit.id, minutes: 3 });
  await instrumentWebrtc(patient);
  await pressButton(patient, 'Join visit');
  await expect(patient.getByText('I’m in New York today')).toBeVisible();
  await joinCall(patient);
  const clinician = await openVisitRoom(await openApp(visit.clinician), visit);
  await expect(clinician.getByText('Maya is here')).toBeVisible();
  await joinCall(clinician);

  await expectAudioAndVideo([patient, clinician]);
  await expect(patient.getByLabel('Video of Dr. Amara Okafor')).toBeVisible();
  await expect(clinician.getByLabel('Video of Maya Reyes')).toBeVisible();
});

test('a clinician opens the chart and the note during a call, then ends it for both', async ({
  arrange,
  openApp,
}) => {
  const visit = await arrange('visits.create_visit');
  const patient = await openVisitRoom(await openApp(visit.patient), visit);
  const clinician = await openVisitRoom(await openApp(visit.clinician), visit);
  await Promise.all([joinCall(patient), joinCall(clinician)]);

  for (const toolName of ['Chart', 'Note']) {
    await pressButton(clinician, toolName);
    await expectAudioAndVideo([patient, clinician]);
    await pressButton(clinician, 'Return to visit');
  }
  await pressButton(clinician, 'Leave');
  await pressButton(clinician, 'End visit');

  await expect(
    patient.getByRole('heading', { name: 'Your visit has ended' }),
  ).toBeVisible();
  await expect(
    clinician.getByRole('button', { name: 'Write visit note' }),
  ).toBeVisible();
  expect(await patient.evaluate(() => window.peerConnections.length)).toBe(1);
});

for (const joinOrder of [
  ['patient', 'clinician'],
  ['clinician', 'patient'],
]) {
  test(`a patient who denies the camera has audio and sees video when the ${joinOrder[0]} joins first`, async ({
    arrange,
    openApp,
  }) => {
    const visit = await arrange('visits.create_visit');
    const patient = await openVisitRoom(
      await openApp(visit.patient, { permissions: ['microphone'] }),
      visit,
    );
    const clinician = await openVisitRoom(
      await openApp(visit.clinician),
      visit,
    );
    const [first, second] = joinOrder.map(
      role => ({ patient, clinician })[role],
    );

    await joinCall(first);
    await first.getByRole('heading', { name: /^Waiting for/ }).waitFor();
    await joinCall(second);

    await expectAudioAndVideo([patient]);
    await expectIncoming(clinician, 'audio');
    await expect(
      getVisibleText(clinician, 'Maya’s camera is off'),
    ).toBeVisible();
  });
}

test('leaving stops every track, including video turned on after an audio-only join', async ({
  arrange,
  openApp,
}) => {
  const visit = await arrange('visits.create_visit');
  const patient = await openVisitRoom(await openApp(visit.patient), visit);
  const clinician = await openVisitRoom(await openApp(visit.clinician), visit);
  await pressButton(patient, 'Turn camera off');
  await Promise.all([joinCall(patient), joinCall(clinician)]);
  await expectIncoming(clinician, 'audio');
  await pressButton(patient, 'Turn camera on');
  await expectIncoming(clinician, 'video');

  await leaveCall(patient);

  // The preview's camera, the microphone and the call's camera.
  await expect
    .poll(() =>
      patient.evaluate(() =>
        window.capturedTracks.map(track => track.readyState),
      ),
    )
    .toEqual(['ended', 'ended', 'ended']);
});

test('the self-view settles at the side that it is dragged towards', async ({
  arrange,
  openApp,
}) => {
  const visit = await arrange('visits.create_visit');
  const patient = await openVisitRoom(await openApp(visit.patient), visit);
  await joinCall(patient);
  const selfView = patient.getByLabel('Your camera');

  await selfView.hover();
  await patient.mouse.down();
  await patient.mouse.move(120, 500, { steps: 10 });
  await patient.mouse.up();

  await expect
    .poll(async () => (await selfView.boundingBox()).x)
    .toBeLessThan(20);
});

test('the device test hears the microphone', async ({ arrange, openApp }) => {
  const visit = await arrange('visits.create_visit', { minutesAhead: 3000 });
  const patient = await openVisitRoom(await openApp(visit.patient), visit);

  await pressButton(patient, 'Test camera and mic');

  await expect(patient.getByText('It picks up sound')).toBeVisible();
});
