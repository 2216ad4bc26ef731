import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildMedication } from '../../../test/factories/refills';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { MedicationInfoScreen } from './MedicationInfoScreen';

function renderInfo(overrides) {
  const medication = buildMedication(overrides);
  inMemoryServer.setResponse('GET /medications/{medicationId}', medication);
  return renderScreen(MedicationInfoScreen, { params: { id: medication.id } });
}

test('opens the drug label', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL');
  await renderInfo({ labelUrl: 'https://labels.example/sertraline' });

  await pressControl('link', 'Open label');

  expect(openUrl).toHaveBeenCalledWith('https://labels.example/sertraline');
});

test('refers to the pharmacist when a typed drug has no label', async () => {
  await renderInfo({ labelTitle: null, labelUrl: null });

  expect(
    await screen.findByText(/Your pharmacist can give you a copy/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

test('offers no refill of a stopped medication', async () => {
  await renderInfo({ stoppedAt: '2026-12-02T15:00:00Z' });

  await screen.findByText(/Stopped on Dec 2/);
  expect(screen.queryByRole('button', { name: 'Request refill' })).toBeNull();
});
