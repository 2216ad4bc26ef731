import { screen } from '@testing-library/react-native';

import { buildChartPatient } from '../../../../../test/factories/records';
import { buildClinicianUser } from '../../../../../test/factories/session';
import { inMemoryServer } from '../../../../../test/inMemoryServer';
import { fillField, pressButton } from '../../../../../test/interactions';
import { renderScreen } from '../../../../../test/renderScreen';
import { PostLabResultScreen } from './PostLabResultScreen';

const ROUTE = 'POST /patients/{patientId}/labs';

async function postResult({ value, range }) {
  await renderScreen(PostLabResultScreen, {
    user: buildClinicianUser(),
    params: { patient: buildChartPatient() },
  });
  await fillField('Test', 'Vitamin D');
  await fillField('Result', value);
  await fillField('Usual range (optional)', range);
  await pressButton('Post result');
}

test('a numeric result is posted with the flag that its range implies', async () => {
  await postResult({ value: '22', range: '30 - 100' });

  await screen.findByText('Result posted for Maya');
  expect(inMemoryServer.getRequests(ROUTE)[0].body).toMatchObject({
    value: '22',
    flag: 'low',
  });
});

test('a text result needs a chosen flag', async () => {
  await postResult({ value: 'Positive', range: 'Negative' });

  expect(await screen.findByText('Please choose one.')).toBeOnTheScreen();
});

test('a future collection date is explained', async () => {
  inMemoryServer.failNextRequest(ROUTE, {
    status: 400,
    code: 'invalid_input',
    fields: { collectedAt: ['future_date'] },
  });

  await postResult({ value: '22', range: '30 - 100' });

  expect(
    await screen.findByText('This date is in the future.'),
  ).toBeOnTheScreen();
});
