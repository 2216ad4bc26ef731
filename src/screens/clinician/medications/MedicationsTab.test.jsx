import { screen } from '@testing-library/react-native';

import { buildClinicianUser } from '../../../../test/factories/session';
import {
  fillField,
  pressButton,
  pressControl,
  waitForRequest,
} from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { MedicationsTab } from './MedicationsTab';

function renderTab() {
  return renderScreen(() => <MedicationsTab patientId="patient-1" />, {
    user: buildClinicianUser(),
  });
}

test('renews with the chosen refills, without sending', async () => {
  await renderTab();
  await pressButton('Renew');
  await pressButton('More refills');
  await pressControl('switch', /Send to the patient’s pharmacy/);

  await pressButton('Renew prescription');

  const { body } = await waitForRequest(
    'POST /medications/{medicationId}/renew',
  );
  expect(body).toEqual({
    revision: 1,
    refillsLeft: 3,
    sendToPharmacy: false,
    isSentExternally: false,
  });
});

test('stops a medication with a note for the patient', async () => {
  await renderTab();
  await pressButton('Stop');
  await fillField(
    'Note for the patient (optional)',
    'Halve it for a week first.',
  );

  await pressButton('Stop medication');

  const { body } = await waitForRequest(
    'POST /medications/{medicationId}/stop',
  );
  expect(body).toEqual({ note: 'Halve it for a week first.' });
});

test('shows the history of a medication', async () => {
  await renderTab();

  await pressButton('View 1 entry');

  expect(screen.getByText('Started at 50 mg')).toBeOnTheScreen();
});
