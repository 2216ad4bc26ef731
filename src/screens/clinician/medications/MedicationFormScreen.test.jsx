import { screen, userEvent } from '@testing-library/react-native';

import { buildMedicationChart } from '../../../../test/factories/refills';
import { buildClinicianUser } from '../../../../test/factories/session';
import { inMemoryServer } from '../../../../test/inMemoryServer';
import {
  fillField,
  pressButton,
  pressControl,
  waitForRequest,
} from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { MedicationFormScreen } from './MedicationFormScreen';

const CHANGE_ROUTE = 'POST /medications/{medicationId}/change';
const START_ROUTE = 'POST /patients/{patientId}/medications';

function renderForm(medicationId) {
  return renderScreen(MedicationFormScreen, {
    params: { patientId: 'patient-1', medicationId },
    user: buildClinicianUser(),
  });
}

async function fillPrescription(brandName) {
  await fillField('Medication', brandName.slice(0, 3));
  await pressButton(new RegExp(brandName));
  await fillField('Dose', '10 mg');
  await fillField('Quantity', '30 tablets');
  await fillField('Directions', '1 each morning');
}

test('completes the name and schedule from a brand name', async () => {
  await renderForm();
  await fillPrescription('Lexapro');

  await pressButton('Save and send');

  const { body } = await waitForRequest(START_ROUTE);
  expect(body).toMatchObject({
    name: 'Escitalopram',
    deaSchedule: 'none',
    sendToPharmacy: true,
  });
});

test('lists the active prescriptions', async () => {
  await renderForm();

  expect(await screen.findByText('Sertraline 50 mg')).toBeOnTheScreen();
});

test('warns when the name is that of an active prescription', async () => {
  await renderForm();

  await fillField('Medication', 'sertraline ');

  expect(screen.getByText('Already takes Sertraline 50 mg')).toBeOnTheScreen();
});

test('clears the completed schedule when the name is edited', async () => {
  await renderForm();
  await fillPrescription('Lexapro');

  await userEvent.paste(screen.getByLabelText('Medication'), 'Alprazolam');

  expect(screen.queryByText('Not controlled')).toBeNull();
});

test('drops the refills when a Schedule II drug is chosen', async () => {
  await renderForm();
  await pressButton('More refills');
  await fillPrescription('Vyvanse');

  await pressButton('Save');

  const { body } = await waitForRequest(START_ROUTE);
  expect(body.refillsLeft).toBe(0);
});

test('records a controlled medication as sent only once it is confirmed', async () => {
  await renderForm();
  await fillPrescription('Vyvanse');
  expect(screen.getByRole('switch')).not.toBeChecked();

  await pressControl('switch', /I sent it/);
  await pressButton('Save');

  const { body } = await waitForRequest(START_ROUTE);
  expect(body).toMatchObject({ sendToPharmacy: true, isSentExternally: true });
});

test('saves without sending when the patient has no pharmacy', async () => {
  inMemoryServer.setResponse(
    'GET /patients/{patientId}/medications',
    buildMedicationChart({ preferredPharmacyName: null }),
  );
  await renderForm();
  await fillPrescription('Lexapro');

  await pressButton('Save');

  const { body } = await waitForRequest(START_ROUTE);
  expect(body.sendToPharmacy).toBe(false);
});

test('explains a dose that has no unit', async () => {
  inMemoryServer.failNextRequest(CHANGE_ROUTE, {
    status: 400,
    code: 'invalid_input',
    fields: { dose: ['missing_unit'] },
  });
  await renderForm('medication-1');
  await fillField('Dose', '100');

  await pressButton('Save and send');

  expect(
    await screen.findByText('Add the unit, such as mg.'),
  ).toBeOnTheScreen();
});

test('changes the dose of the revision that was opened', async () => {
  await renderForm('medication-1');
  await fillField('Dose', '100 mg');

  await pressButton('Save and send');

  const { body } = await waitForRequest(CHANGE_ROUTE);
  expect(body).toMatchObject({
    dose: '100 mg',
    sig: '1 tablet each morning',
    revision: 1,
  });
});
