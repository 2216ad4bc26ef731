const {
  expectAudioAndVideo,
  joinCall,
  openVisitRoom,
} = require('./support/calls');
const { test, expect } = require('./support/fixtures');
const { getVisibleText, pressButton } = require('./support/phone');

/** Reports that the app entered the background `elapsedMs` ago, and is now active again. */
function returnFromBackground(page, elapsedMs) {
  return page.evaluate(offsetMs => {
    const getRealTime = Date.now;
    for (const [value, getTime] of [
      ['hidden', () => getRealTime() - offsetMs],
      ['visible', getRealTime],
    ]) {
      Date.now = getTime;
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  }, elapsedMs);
}

test('a call continues behind the app lock', async ({ arrange, openApp }) => {
  const visit = await arrange('visits.create_visit', { minutesAhead: 1 });
  const patientPage = await openVisitRoom(await openApp(visit.patient), visit);
  const clinicianPage = await openVisitRoom(
    await openApp(visit.clinician),
    visit,
  );
  await joinCall(patientPage);
  await joinCall(clinicianPage);
  await clinicianPage.evaluate(() =>
    localStorage.setItem('cancelDeviceLock', 'true'),
  );

  await returnFromBackground(clinicianPage, 120000);

  await expect(
    getVisibleText(clinicianPage, 'Fernwell is locked'),
  ).toBeVisible();
  await expectAudioAndVideo([patientPage, clinicianPage]);

  await clinicianPage.evaluate(() =>
    localStorage.removeItem('cancelDeviceLock'),
  );
  await pressButton(clinicianPage, 'Unlock');
  await expect(
    clinicianPage.getByRole('button', { name: 'Leave' }),
  ).toBeVisible();
});
