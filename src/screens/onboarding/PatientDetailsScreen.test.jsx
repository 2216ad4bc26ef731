import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildOnboarding,
  buildProfile,
} from '../../../test/factories/onboarding';
import { buildUser } from '../../../test/factories/session';
import { inMemoryServer } from '../../../test/inMemoryServer';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { PatientDetailsScreen } from './PatientDetailsScreen';

const CONSENT_LABEL = 'I agree to get care by telehealth';

async function fillNewProfile(options) {
  inMemoryServer.setResponse('GET /profile', '');
  const result = await renderScreen(PatientDetailsScreen, options);
  await fillField('Legal name', 'Maya Reyes');
  await userEvent.type(screen.getByLabelText('Date of birth'), '07011991');
  await pressButton('State');
  await pressControl('radio', 'Hawaii');
  await fillField('Phone number', '808 555 0142');
  return result;
}

test('new details are sent with the typed date of birth', async () => {
  const { onNavigate } = await fillNewProfile({
    user: buildUser({ timeZone: 'Pacific/Honolulu' }),
  });

  await pressControl('checkbox', CONSENT_LABEL);
  await pressButton('Continue');

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('Insurance', undefined),
  );
  expect(inMemoryServer.getRequests('PUT /profile')[0].body).toEqual({
    legalName: 'Maya Reyes',
    dob: '1991-07-01',
    state: 'HI',
    phone: '808 555 0142',
    timeZone: 'Pacific/Honolulu',
    telehealthConsent: true,
  });
});

test('a date of birth reopened across the date line is saved unchanged', async () => {
  inMemoryServer.setResponse(
    'GET /profile',
    buildProfile({ dob: '1991-07-01' }),
  );
  await renderScreen(PatientDetailsScreen, {
    params: { isEditing: true },
    user: buildUser({ timeZone: 'Pacific/Guam' }),
  });
  await screen.findByDisplayValue('07/01/1991');

  await pressButton('Save');

  await screen.findByText('Saved');
  expect(inMemoryServer.getRequests('PUT /profile')[0].body.dob).toBe(
    '1991-07-01',
  );
});

test('details are not sent without consent', async () => {
  await fillNewProfile();

  await pressButton('Continue');

  await screen.findByText(/We need your consent/);
  expect(inMemoryServer.getRequests('PUT /profile')).toEqual([]);
});

test('agreeing in the consent sheet checks the box', async () => {
  inMemoryServer.setResponse(
    'GET /profile',
    buildProfile({ telehealthConsent: false }),
  );
  await renderScreen(PatientDetailsScreen);

  await pressButton('Read the telehealth consent');
  await pressButton('I agree');

  expect(screen.getByRole('checkbox', { name: CONSENT_LABEL })).toBeChecked();
});

test('a refused field keeps what was typed', async () => {
  inMemoryServer.failNextRequest('PUT /profile', {
    status: 400,
    code: 'invalid_input',
    fields: { dob: ['under_age'] },
  });
  await fillNewProfile();

  await pressControl('checkbox', CONSENT_LABEL);
  await pressButton('Continue');

  await screen.findByText('Fernwell is for adults 18 and over.');
  expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue(
    '07/01/1991',
  );
});

test('saving a state outside the clinician’s licenses warns the patient', async () => {
  inMemoryServer.setResponse(
    'GET /onboarding',
    buildOnboarding({ coverageMismatch: 'state' }),
  );
  await renderScreen(PatientDetailsScreen, { params: { isEditing: true } });

  await pressButton('Save');

  expect(
    await screen.findByText(
      'Saved. Your clinician isn’t licensed in your state.',
    ),
  ).toBeOnTheScreen();
});
