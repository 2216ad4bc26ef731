import { screen } from '@testing-library/react-native';

import { buildPlan } from '../../../test/factories/records';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { renderScreen } from '../../../test/renderScreen';
import { PlanScreen } from './PlanScreen';

test.each(['Worry less', 'From Dr. Okafor', /Stay on sertraline/])(
  'the plan shows %s',
  async text => {
    await renderScreen(PlanScreen);

    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

test('a plan without a summary says when it comes', async () => {
  inMemoryServer.setResponse(
    'GET /plan',
    buildPlan({ summary: '', clinician: null, updatedAt: null }),
  );

  await renderScreen(PlanScreen);

  expect(
    await screen.findByText(/shape it together at your visit/),
  ).toBeOnTheScreen();
});
