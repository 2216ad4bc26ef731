import { screen } from '@testing-library/react-native';

import {
  buildMedicationDoses,
  buildProgress,
  buildScoreTrend,
  buildTrends,
} from '../../../../test/factories/checkIns';
import { buildClinicianUser } from '../../../../test/factories/session';
import { inMemoryServer } from '../../../../test/inMemoryServer';
import { renderScreen } from '../../../../test/renderScreen';
import { ProgressCard } from './ProgressCard';

function renderCard(progress) {
  inMemoryServer.setResponse(
    'GET /patients/{patientId}/progress',
    buildProgress(progress),
  );
  return renderScreen(() => <ProgressCard patientId="patient-1" />, {
    user: buildClinicianUser(),
  });
}

test('gives the PHQ-9 change with its outcome', async () => {
  await renderCard({ trends: buildTrends({ phq9: buildScoreTrend() }) });

  expect(await screen.findByText('PHQ-9: 17 to 8')).toBeOnTheScreen();
  expect(screen.getByText('Response')).toBeOnTheScreen();
});

test('charts the mood when there are no scores', async () => {
  await renderCard({
    trends: buildTrends({ moods: [{ date: '2030-01-14', value: 4 }] }),
  });

  expect(
    await screen.findByRole('img', { name: /^Mood chart/ }),
  ).toBeOnTheScreen();
});

test('gives the doses logged', async () => {
  await renderCard({
    adherence: [
      {
        medication: buildMedicationDoses(),
        loggedCount: 26,
        scheduledCount: 28,
      },
    ],
  });

  expect(await screen.findByText('26 of 28')).toBeOnTheScreen();
});
