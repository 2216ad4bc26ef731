import { screen } from '@testing-library/react-native';

import { buildPharmacy } from '../../../test/factories/refills';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { fillField, pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { PharmacyFormScreen } from './PharmacyFormScreen';
import { RefillDetailScreen } from './RefillDetailScreen';
import { RequestRefillScreen } from './RequestRefillScreen';

const NOTE_LABEL = 'Note for your clinician (optional)';

function renderRequestForm() {
  return renderScreen(RequestRefillScreen, {
    params: { medicationId: 'medication-1' },
    routes: [
      { name: 'PharmacyForm', component: PharmacyFormScreen },
      { name: 'RefillDetail', component: RefillDetailScreen },
    ],
  });
}

test('sends the request to the preferred pharmacy and confirms it', async () => {
  await renderRequestForm();
  await fillField(NOTE_LABEL, 'Four tablets left.');

  await pressButton('Send request');

  await screen.findByText('We have your request');
  expect(inMemoryServer.getRequests('POST /refills')[0].body).toEqual({
    medicationId: 'medication-1',
    pharmacyId: 'pharmacy-1',
    note: 'Four tablets left.',
  });
});

test('cannot be sent without a pharmacy', async () => {
  inMemoryServer.setResponse('GET /pharmacies', []);

  await renderRequestForm();

  await screen.findByText('Add a pharmacy so we know where to send it.');
  expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
});

test('selects a pharmacy that is added during the request', async () => {
  const addedPharmacy = buildPharmacy({
    id: 'pharmacy-2',
    name: 'Harbor Drug',
    isPreferred: false,
  });
  await renderRequestForm();
  await pressButton('Add a pharmacy');
  await fillField('Pharmacy name', 'Harbor Drug');
  await fillField('Street address', '18 River St');
  await fillField('City, state and ZIP', 'Troy, NY 12180');
  await fillField('Phone', '518 555 0190');
  inMemoryServer.setResponse('POST /pharmacies', addedPharmacy);
  inMemoryServer.setResponse('GET /pharmacies', [
    buildPharmacy(),
    addedPharmacy,
  ]);

  await pressButton('Save pharmacy');

  expect(
    await screen.findByRole('radio', { name: /Harbor Drug/ }),
  ).toBeChecked();
});

test('keeps the note when sending fails', async () => {
  inMemoryServer.failNextRequest('POST /refills');
  await renderRequestForm();
  await fillField(NOTE_LABEL, 'Four tablets left.');

  await pressButton('Send request');

  await screen.findByText(/Check your connection/);
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(
    'Four tablets left.',
  );
});
