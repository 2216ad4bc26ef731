import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildCheckInStatus,
  buildMedicationDoses,
  buildScoreTrend,
  buildTrends,
  getToday,
} from '../../../test/factories/checkIns';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { pressButton, pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { CheckInScreen } from './CheckInScreen';

const LOG_ROUTE = 'PUT /dose-times/{doseTimeId}/log';

beforeEach(() => {
  inMemoryServer.setResponse('GET /dose-schedule', [buildMedicationDoses()]);
  inMemoryServer.setResponse(
    'GET /trends',
    buildTrends({
      phq9: buildScoreTrend(),
      medicationMarkers: [
        {
          date: '2020-01-13',
          kind: 'raised',
          name: 'Sertraline',
          dose: '50 mg',
        },
      ],
    }),
  );
});

async function renderLoadedScreen(options) {
  const result = await renderScreen(CheckInScreen, options);
  await screen.findByText('Today’s medication');
  return result;
}

test('one tap records the mood', async () => {
  await renderLoadedScreen();

  await pressControl('radio', 'Good');

  await waitFor(() =>
    expect(inMemoryServer.getRequests('PUT /mood')).toMatchObject([
      { body: { mood: 4 } },
    ]),
  );
});

test('a mood that failed to save is not shown as selected', async () => {
  inMemoryServer.failNextRequest('PUT /mood');
  await renderLoadedScreen();

  await pressControl('radio', 'Good');

  await screen.findByText(/Check your connection/);
  expect(screen.getByRole('radio', { name: 'Good' })).not.toBeChecked();
});

test('a cached mood of an earlier day is not shown as selected', async () => {
  inMemoryServer.setResponse(
    'GET /check-ins/status',
    buildCheckInStatus({ date: '2020-01-06', mood: 4 }),
  );

  await renderLoadedScreen();

  expect(screen.getByRole('radio', { name: 'Good' })).not.toBeChecked();
});

test('a due questionnaire opens its form', async () => {
  inMemoryServer.setResponse(
    'GET /check-ins/status',
    buildCheckInStatus({ due: ['gad7'] }),
  );
  const { onNavigate } = await renderLoadedScreen();

  await pressButton(/Anxiety check/);

  expect(onNavigate).toHaveBeenCalledWith('CheckInForm', { kind: 'gad7' });
});

test('the chart describes its scores and medication changes', async () => {
  await renderLoadedScreen();

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Depression chart, newest first. Feb 3, 2020: 8 of 27. Jan 13, 2020: Sertraline raised to 50 mg. Jan 6, 2020: 17 of 27',
  );
});

test('the chart can be shown as a list', async () => {
  await renderLoadedScreen();

  await pressButton('Show as a list');

  expect(screen.getByText('17 of 27')).toBeOnTheScreen();
});

describe('a chart with several medication changes', () => {
  beforeEach(async () => {
    inMemoryServer.setResponse(
      'GET /trends',
      buildTrends({
        phq9: buildScoreTrend(),
        medicationMarkers: [
          { date: '2020-01-13', kind: 'stopped', name: 'Sertraline', dose: '' },
          { date: '2020-01-20', kind: 'stopped', name: 'Trazodone', dose: '' },
        ],
      }),
    );
    await renderLoadedScreen();
    await fireEvent(screen.getByRole('img'), 'layout', {
      nativeEvent: { layout: { width: 320 } },
    });
  });

  test('labels only the latest', () => {
    expect(screen.getByText(/stopped/)).toHaveTextContent('Trazodone stopped');
  });

  test('moves the label to the previous change', async () => {
    await pressButton('Previous medication change');

    expect(screen.getByText(/stopped/)).toHaveTextContent('Sertraline stopped');
  });
});

test('trends load after Retry', async () => {
  inMemoryServer.failNextRequest('GET /trends', { status: 500 });
  await renderLoadedScreen();

  await pressButton('Retry');

  expect(await screen.findByText('Down 9 since Jan 6, 2020')).toBeOnTheScreen();
});

test('one tap logs a dose', async () => {
  await renderLoadedScreen();

  await pressControl('checkbox', /Sertraline/);

  await waitFor(() =>
    expect(inMemoryServer.getRequests(LOG_ROUTE)).toMatchObject([
      { body: { date: getToday(), isTaken: true } },
    ]),
  );
});

test.each([
  ['radio', 'Good'],
  ['checkbox', /Sertraline/],
])('the %s %s is disabled offline', async (role, name) => {
  await renderLoadedScreen({ isOffline: true });

  expect(screen.getByRole(role, { name })).toBeDisabled();
});
