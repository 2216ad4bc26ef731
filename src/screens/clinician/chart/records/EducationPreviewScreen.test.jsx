import { screen } from '@testing-library/react-native';

import { buildChartPatient } from '../../../../../test/factories/records';
import { buildClinicianUser } from '../../../../../test/factories/session';
import { inMemoryServer } from '../../../../../test/inMemoryServer';
import { pressButton } from '../../../../../test/interactions';
import { renderScreen } from '../../../../../test/renderScreen';
import { EducationPreviewScreen } from './EducationPreviewScreen';

async function renderPreview({ isShared = false } = {}) {
  const { services } = await renderScreen(EducationPreviewScreen, {
    user: buildClinicianUser(),
    params: {
      patient: buildChartPatient(),
      material: { id: 'material-1', title: 'Sleep guide', isShared },
    },
  });
  await screen.findByText('file:///downloads/Sleep-guide.pdf');
  return services;
}

test('downloads the material from the library', async () => {
  const { files } = await renderPreview();

  expect(files.download.mock.lastCall[0].url).toContain(
    '/education/material-1/file',
  );
});

test('shares the material', async () => {
  await renderPreview();

  await pressButton('Share with Maya');

  await screen.findByText('Shared with Maya');
  expect(
    inMemoryServer.getRequests('POST /patients/{patientId}/education')[0].body,
  ).toEqual({ materialId: 'material-1' });
});

test('does not offer to share a material twice', async () => {
  await renderPreview({ isShared: true });

  expect(screen.queryByRole('button', { name: 'Share with Maya' })).toBeNull();
});
