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

test('a material opens its preview', async () => {
  const material = {
    id: 'material-1',
    title: 'Sleep guide',
    pageCount: 1,
    isShared: false,
  };
  inMemoryServer.setResponse('GET /patients/{patientId}/education', [material]);
  const { onNavigate } = await renderLibrary();

  await pressButton(/Sleep guide/);

  expect(onNavigate).toHaveBeenCalledWith('EducationPreview', {
    material,
    patient: buildChartPatient(),
  });
});

test('an empty library offers an upload', async () => {
  await renderLibrary();

  expect(
    await screen.findByRole('button', { name: 'Upload a PDF' }),
  ).toBeOnTheScreen();
});
