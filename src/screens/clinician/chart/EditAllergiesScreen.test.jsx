import { screen } from '@testing-library/react-native';

import { buildChartPatient } from '../../../../test/factories/records';
import { buildClinicianUser } from '../../../../test/factories/session';
import { inMemoryServer } from '../../../../test/inMemoryServer';
import { pressButton, pressControl } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { EditAllergiesScreen } from './EditAllergiesScreen';

async function saveAnswer({ allergies, answer }) {
  await renderScreen(EditAllergiesScreen, {
    user: buildClinicianUser(),
    params: { patient: buildChartPatient({ allergies }) },
  });
  await pressControl('radio', answer);
  await pressButton('Save');
}

test('"None known" replaces the listed allergies', async () => {
  await saveAnswer({ allergies: 'Penicillin', answer: 'None known' });

  await screen.findByText('Allergies saved');
  expect(
    inMemoryServer.getRequests('PUT /patients/{patientId}/allergies')[0].body,
  ).toEqual({ allergies: '' });
});

test('"Has allergies" needs their names', async () => {
  await saveAnswer({ allergies: null, answer: 'Has allergies' });

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
});
