import { screen } from '@testing-library/react-native';

import {
  buildChartPatient,
  buildLabResult,
} from '../../../../../test/factories/records';
import { buildClinicianUser } from '../../../../../test/factories/session';
import { inMemoryServer } from '../../../../../test/inMemoryServer';
import { fillField, pressButton } from '../../../../../test/interactions';
import { renderScreen } from '../../../../../test/renderScreen';
import { ChartLabResultScreen } from './ChartLabResultScreen';

const renderLabResult = overrides =>
  renderScreen(ChartLabResultScreen, {
    user: buildClinicianUser(),
    params: {
      labResult: buildLabResult(overrides),
      patient: buildChartPatient(),
    },
  });

test('a retraction is sent with its reason', async () => {
  await renderLabResult();
  await pressButton('Retract');
  await fillField('Reason', 'Wrong chart.');

  await pressButton('Retract and notify');

  await screen.findByText('Retracted');
  expect(
    inMemoryServer.getRequests('POST /labs/{labResultId}/retract')[0].body,
  ).toEqual({ reason: 'Wrong chart.' });
});

test('a retracted result shows its reason in place of Retract', async () => {
  await renderLabResult({
    retractedAt: '2026-02-09T15:00:00Z',
    retractionReason: 'Wrong chart.',
  });

  expect(screen.getByText('Wrong chart.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retract' })).toBeNull();
});
