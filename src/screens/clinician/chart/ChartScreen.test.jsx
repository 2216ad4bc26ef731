import { screen } from '@testing-library/react-native';

import { buildPage } from '../../../../test/factories/buildPage';
import { buildSafetyAlert } from '../../../../test/factories/checkIns';
import {
  buildChart,
  buildChartPatient,
  buildChartVisit,
  buildLabResult,
} from '../../../../test/factories/records';
import { buildClinicianUser } from '../../../../test/factories/session';
import { inMemoryServer } from '../../../../test/inMemoryServer';
import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { ChartScreen } from './ChartScreen';

const CHART_ROUTE = 'GET /patients/{patientId}/chart';

function renderChart(overrides) {
  inMemoryServer.setResponse(CHART_ROUTE, buildChart(overrides));
  return renderScreen(ChartScreen, {
    user: buildClinicianUser(),
    params: { patientId: 'patient-1' },
  });
}

test.each([
  [null, 'Allergies: Not recorded'],
  ['', 'No known allergies'],
  ['Penicillin', 'Allergies: Penicillin'],
])('allergies of %p read "%s"', async (allergies, expected) => {
  await renderChart({ patient: buildChartPatient({ allergies }) });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('an open safety alert stays in view on another tab', async () => {
  inMemoryServer.setResponse('GET /safety-alerts', [
    buildSafetyAlert({
      patient: { id: 'patient-1', name: 'Maya Reyes', age: 32, state: 'NY' },
    }),
  ]);
  await renderChart();

  await pressButton('Meds');

  expect(await screen.findByText('Safety alert: Maya Reyes')).toBeOnTheScreen();
});

test.each([
  [/No lab results yet/, 'PostLabResult'],
  [/No documents yet/, 'UploadDocument'],
])('the empty row %p opens %s', async (name, routeName) => {
  const patient = buildChartPatient();
  const { onNavigate } = await renderChart({ patient });
  await pressButton('Records');

  await pressButton(name);

  expect(onNavigate).toHaveBeenCalledWith(routeName, { patient });
});

test('Add visit note opens the only unsigned visit', async () => {
  const { onNavigate } = await renderChart({
    unsignedVisits: [buildChartVisit()],
  });

  await pressButton('Add visit note');

  expect(onNavigate).toHaveBeenCalledWith('VisitNote', {
    appointmentId: 'appointment-1',
  });
});

test('Add visit note asks which of two visits is meant', async () => {
  const { onNavigate } = await renderChart({
    unsignedVisits: [
      buildChartVisit(),
      buildChartVisit({ id: 'appointment-2', status: 'scheduled' }),
    ],
  });

  await pressButton('Add visit note');
  await pressButton(/Upcoming/);

  expect(onNavigate).toHaveBeenCalledWith('VisitNote', {
    appointmentId: 'appointment-2',
  });
});

test('Show more loads the next page of results', async () => {
  inMemoryServer.setResponse('GET /patients/{patientId}/labs', ({ params }) =>
    params.cursor
      ? buildPage([buildLabResult({ id: 'lab-2', test: 'Ferritin' })])
      : buildPage([buildLabResult()], 'cursor-2'),
  );
  await renderChart();
  await pressButton('Records');

  await pressButton('Show more');

  expect(await screen.findByText('Ferritin')).toBeOnTheScreen();
});

test('the chart of a transferred patient is not available', async () => {
  inMemoryServer.failNextRequest(CHART_ROUTE, {
    status: 404,
    code: 'not_found',
  });

  await renderChart();

  expect(await screen.findByText('This is not available')).toBeOnTheScreen();
});
