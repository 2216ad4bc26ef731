import { act, screen } from '@testing-library/react-native';

import { buildInsurance } from '../../../test/factories/onboarding';
import { FAKE_PHOTO_URI } from '../../../test/fakes/imagePicker';
import { inMemoryServer } from '../../../test/inMemoryServer';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { api } from '../../api/api';
import { InsuranceScreen } from './InsuranceScreen';

function renderInsurance(overrides) {
  inMemoryServer.setResponse('GET /insurance', buildInsurance(overrides));
  inMemoryServer.setResponse('PUT /insurance', buildInsurance(overrides));
  return renderScreen(InsuranceScreen, { params: { isEditing: true } });
}

async function saveForm() {
  await pressButton('Save');
  await screen.findByText('Saved');
}

async function searchPayers(text) {
  await pressButton(/^Insurance company/);
  await fillField('Search', text);
}

async function addFrontPhoto() {
  await pressButton('Add front');
  await pressButton('Take a photo');
}

test('a payer is found by its acronym', async () => {
  await renderInsurance();

  await searchPayers('bcbs');

  expect(
    screen.getByRole('radio', { name: 'Blue Cross Blue Shield' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Cigna' })).toBeNull();
});

test('an unlisted insurer is sent by name', async () => {
  await renderInsurance();
  await searchPayers('acme');

  await pressControl('radio', 'My insurer isn’t listed');
  await fillField('Insurer’s name', 'Acme Health');
  await saveForm();

  expect(inMemoryServer.getRequests('PUT /insurance')[0].body).toMatchObject({
    payerId: null,
    unlistedPayerName: 'Acme Health',
  });
});

test('rejected insurance shows the reason', async () => {
  await renderInsurance({
    verified: 'rejected',
    rejectionReason: 'The plan ended in May.',
  });

  expect(await screen.findByText(/The plan ended in May/)).toBeOnTheScreen();
});

test('a photo whose upload failed is uploaded by the next save', async () => {
  inMemoryServer.failNextRequest('PUT /insurance/card-front');
  await renderInsurance();
  await addFrontPhoto();
  await pressButton('Save');
  await screen.findByText(/We can’t reach Fernwell/);

  await saveForm();

  expect(inMemoryServer.getRequests('PUT /insurance/card-front')).toHaveLength(
    2,
  );
});

test('the temporary photo is deleted after its upload', async () => {
  const { services } = await renderInsurance();
  await addFrontPhoto();

  await saveForm();

  expect(services.imagePicker.deletePhoto).toHaveBeenCalledWith(FAKE_PHOTO_URI);
});

test('only the removed side is deleted on the server', async () => {
  await renderInsurance({
    cardFrontUrl: '/insurance/card-front',
    cardBackUrl: '/insurance/card-back',
  });

  await pressButton('Remove back photo');
  await saveForm();

  expect(
    inMemoryServer.getRequests('DELETE /insurance/card-back'),
  ).toHaveLength(1);
  expect(
    inMemoryServer.getRequests('DELETE /insurance/card-front'),
  ).toHaveLength(0);
});

test('a denied camera explains how to go on', async () => {
  const { services } = await renderInsurance();
  services.imagePicker.pickPhoto.mockRejectedValue({
    code: 'card_camera_denied',
  });

  await addFrontPhoto();

  expect(
    await screen.findByText(/Allow it in your phone’s Settings/),
  ).toBeOnTheScreen();
});

test('a live update keeps typed text', async () => {
  const { store } = await renderInsurance({ verified: 'pending' });
  await fillField('Member ID', 'NEW 123');

  inMemoryServer.setResponse(
    'GET /insurance',
    buildInsurance({ verified: 'verified' }),
  );
  await act(async () => store.dispatch(api.util.invalidateTags(['Insurance'])));

  await screen.findByText('Your insurance is verified');
  expect(screen.getByLabelText('Member ID')).toHaveDisplayValue('NEW 123');
});

test('an untouched form follows a change made on another phone', async () => {
  const { store } = await renderInsurance();
  await screen.findByLabelText('Member ID');

  inMemoryServer.setResponse(
    'GET /insurance',
    buildInsurance({ memberId: 'NEW123' }),
  );
  await act(async () => store.dispatch(api.util.invalidateTags(['Insurance'])));

  expect(await screen.findByDisplayValue('NEW123')).toBeOnTheScreen();
});

test('Save is disabled while offline', async () => {
  await renderScreen(InsuranceScreen, {
    params: { isEditing: true },
    isOffline: true,
  });

  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
});
