import { screen } from '@testing-library/react-native';

import { buildChartPatient } from '../../../../../test/factories/records';
import { buildClinicianUser } from '../../../../../test/factories/session';
import { inMemoryServer } from '../../../../../test/inMemoryServer';
import { pressButton } from '../../../../../test/interactions';
import { renderScreen } from '../../../../../test/renderScreen';
import { ShareEducationScreen } from './ShareEducationScreen';

const renderLibrary = () =>
  renderScreen(ShareEducationScreen, {
    user: buildClinicianUser(),
    params: { patient: buildChartPatient() },
  });

test('shares the chosen material', async () => {
  inMemoryServer.setResponse('GET /patients/{patientId}/education', [
    { id: 'material-1', title: 'Sleep guide', pageCount: 1, isShared: false },
  ]);
  await renderLibrary();

  await pressButton('Share Sleep guide');

  await screen.findByText('Shared with Maya');
  expect(
    inMemoryServer.getRequests('POST /patients/{patientId}/education')[0].body,
  ).toEqual({ materialId: 'material-1' });
});

test('an empty library offers an upload', async () => {
  await renderLibrary();

  expect(
    await screen.findByRole('button', { name: 'Upload a PDF' }),
  ).toBeOnTheScreen();
});
