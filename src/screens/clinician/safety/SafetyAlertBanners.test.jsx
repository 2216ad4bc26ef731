import { screen } from '@testing-library/react-native';

import { buildSafetyAlert } from '../../../../test/factories/checkIns';
import { buildClinicianUser } from '../../../../test/factories/session';
import { inMemoryServer } from '../../../../test/inMemoryServer';
import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { PatientAlertBanners, SafetyAlertBanners } from './SafetyAlertBanners';

function renderBanners() {
  inMemoryServer.setResponse('GET /safety-alerts', [buildSafetyAlert()]);
  return renderScreen(SafetyAlertBanners, { user: buildClinicianUser() });
}

test('a banner gives the cause, answer and age of its alert', async () => {
  await renderBanners();

  expect(
    await screen.findByText('PHQ-9 item 9 positive: 1 of 3\n25 minutes ago'),
  ).toBeOnTheScreen();
});

test('Review opens the alert', async () => {
  const { onNavigate } = await renderBanners();

  await pressButton(/Review/);

  expect(onNavigate).toHaveBeenCalledWith('SafetyAlert', { id: 'alert-1' });
});

test('a failed request is not shown as an absence of alerts', async () => {
  inMemoryServer.failNextRequest('GET /safety-alerts', { status: 500 });

  await renderBanners();

  expect(
    await screen.findByText('We couldn’t check for safety alerts'),
  ).toBeOnTheScreen();
});

test('an alert lists only the other open alerts of its patient', async () => {
  const alert = buildSafetyAlert();
  inMemoryServer.setResponse('GET /safety-alerts', [
    alert,
    buildSafetyAlert({ id: 'alert-2', answer: 3 }),
    buildSafetyAlert({
      id: 'alert-3',
      patient: { ...alert.patient, id: 'patient-3' },
    }),
  ]);

  await renderScreen(
    () => (
      <PatientAlertBanners patientId={alert.patient.id} excludedId={alert.id} />
    ),
    {
      user: buildClinicianUser(),
    },
  );

  expect(await screen.findByText(/item 9 positive/)).toHaveTextContent(
    /3 of 3/,
  );
});
