import { screen } from '@testing-library/react-native';

import { buildPage } from '../../../../test/factories/buildPage';
import { buildCheckIn } from '../../../../test/factories/checkIns';
import { buildClinicianUser } from '../../../../test/factories/session';
import { inMemoryServer } from '../../../../test/inMemoryServer';
import { renderScreen } from '../../../../test/renderScreen';
import { CheckInHistoryScreen } from './CheckInHistoryScreen';

function renderHistory(checkIns) {
  inMemoryServer.setResponse(
    'GET /patients/{patientId}/check-ins',
    buildPage(checkIns),
  );
  return renderScreen(CheckInHistoryScreen, {
    user: buildClinicianUser(),
    params: { patientId: 'patient-1' },
  });
}

test('renders the empty state without check-ins', async () => {
  await renderHistory([]);

  expect(await screen.findByText('No check-ins yet')).toBeOnTheScreen();
});

test('shows weekly answers in words', async () => {
  await renderHistory([buildCheckIn({ answers: [0, 0, 2, 0, 0, 0, 0] })]);

  expect(await screen.findByText('Poorly most nights')).toBeOnTheScreen();
});

test('lists the item scores of a questionnaire that is not imported', async () => {
  await renderHistory([
    buildCheckIn({ kind: 'gad7', score: 4, band: 'minimal' }),
  ]);

  expect(await screen.findByLabelText('Question 3: 2')).toBeOnTheScreen();
});

test('flags a positive PHQ-9 item 9', async () => {
  const answers = [0, 0, 0, 0, 0, 0, 0, 0, 1];

  await renderHistory([
    buildCheckIn({ kind: 'phq9', answers, selfHarmIndex: 8 }),
  ]);

  expect(await screen.findByText('PHQ-9 item 9 positive')).toBeOnTheScreen();
});
