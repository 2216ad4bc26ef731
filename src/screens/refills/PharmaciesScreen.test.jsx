import { screen } from '@testing-library/react-native';

import { buildPharmacy } from '../../../test/factories/refills';
import { inMemoryServer } from '../../../test/inMemoryServer';
import {
  fillField,
  pressButton,
  waitForRequest,
} from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { PharmaciesScreen } from './PharmaciesScreen';
import { PharmacyFormScreen } from './PharmacyFormScreen';

const UPDATE_ROUTE = 'PATCH /pharmacies/{pharmacyId}';
const REMOVE_ROUTE = 'DELETE /pharmacies/{pharmacyId}';

function renderPharmacies() {
  return renderScreen(PharmaciesScreen, {
    routes: [{ name: 'PharmacyForm', component: PharmacyFormScreen }],
  });
}

test('makes a pharmacy preferred', async () => {
  inMemoryServer.setResponse('GET /pharmacies', [
    buildPharmacy({ isPreferred: false }),
  ]);
  await renderPharmacies();

  await pressButton('Set preferred');

  const { body } = await waitForRequest(UPDATE_ROUTE);
  expect(body).toEqual({ isPreferred: true });
});

test('removes a pharmacy only after confirmation', async () => {
  await renderPharmacies();
  await pressButton('Remove');
  expect(inMemoryServer.getRequests(REMOVE_ROUTE)).toEqual([]);

  await pressButton('Remove pharmacy');

  const { pathParams } = await waitForRequest(REMOVE_ROUTE);
  expect(pathParams).toEqual({ pharmacyId: 'pharmacy-1' });
});

test('keeps the second address line when the street is edited', async () => {
  await renderPharmacies();
  await pressButton('Edit');
  await fillField('Street address', '9 Oak Ave');

  await pressButton('Save pharmacy');

  const { body } = await waitForRequest(UPDATE_ROUTE);
  expect(body.address).toBe('9 Oak Ave\nAlbany, NY 12202');
});

test('explains an NPI that the server refuses', async () => {
  inMemoryServer.failNextRequest(UPDATE_ROUTE, {
    status: 400,
    code: 'invalid_input',
    fields: { npi: ['invalid_npi'] },
  });
  await renderPharmacies();
  await pressButton('Edit');
  await fillField('NPI (optional)', '12345');

  await pressButton('Save pharmacy');

  expect(await screen.findByText(/An NPI has 10 digits/)).toBeOnTheScreen();
});
