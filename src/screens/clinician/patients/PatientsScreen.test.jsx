import { screen, userEvent } from '@testing-library/react-native';

import { buildPage } from '../../../../test/factories/buildPage';
import { buildChartPatient } from '../../../../test/factories/records';
import { buildClinicianUser } from '../../../../test/factories/session';
import { inMemoryServer } from '../../../../test/inMemoryServer';
import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { PatientsScreen } from './PatientsScreen';

beforeEach(() => {
  jest.useFakeTimers();
  inMemoryServer.setResponse('GET /patients', ({ params }) =>
    buildPage(params.search ? [] : [buildChartPatient()]),
  );
});

test('a patient opens their chart', async () => {
  const { onNavigate } = await renderScreen(PatientsScreen, {
    user: buildClinicianUser(),
  });

  await pressButton(/Maya Reyes/);

  expect(onNavigate).toHaveBeenCalledWith('Chart', { patientId: 'patient-1' });
});

test('a typed name is searched once, without its spaces', async () => {
  await renderScreen(PatientsScreen, { user: buildClinicianUser() });

  await userEvent.type(screen.getByLabelText('Search by name'), ' darcy ');
  await screen.findByText('Nothing matches “darcy”.');

  expect(
    inMemoryServer
      .getRequests('GET /patients')
      .map(({ params }) => params.search),
  ).toEqual(['', 'darcy']);
});
