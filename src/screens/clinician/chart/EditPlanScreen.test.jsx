import { screen } from '@testing-library/react-native';

import {
  buildChartPatient,
  buildPlan,
} from '../../../../test/factories/records';
import { buildClinicianUser } from '../../../../test/factories/session';
import { inMemoryServer } from '../../../../test/inMemoryServer';
import { fillField, pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { EditPlanScreen } from './EditPlanScreen';

const ROUTE = 'PUT /patients/{patientId}/plan';

const renderPlanForm = () =>
  renderScreen(EditPlanScreen, {
    user: buildClinicianUser(),
    params: { patient: buildChartPatient(), plan: buildPlan() },
  });

test('saves the edited goals and skips an empty one', async () => {
  await renderPlanForm();
  await pressButton('Remove goal 1');
  await pressButton('Add a goal');
  await fillField('Goal 2', 'Walk daily');
  await pressButton('Add a goal');

  await pressButton('Save plan');

  await screen.findByText('Plan saved');
  expect(inMemoryServer.getRequests(ROUTE)[0].body.goals).toEqual([
    'Worry less',
    'Walk daily',
  ]);
});

test('a failed save keeps the summary', async () => {
  inMemoryServer.failNextRequest(ROUTE);
  await renderPlanForm();
  await fillField('Summary', 'Raise to 100 mg.');

  await pressButton('Save plan');

  await screen.findByText(/We can’t reach Fernwell/);
  expect(screen.getByLabelText('Summary')).toHaveDisplayValue(
    'Raise to 100 mg.',
  );
});
