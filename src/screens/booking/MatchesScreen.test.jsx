import { screen } from '@testing-library/react-native';

import { addMinutes } from '../../../test/factories/appointments';
import {
  buildInsurance,
  buildMatch,
  buildMatchList,
} from '../../../test/factories/onboarding';
import { inMemoryServer } from '../../../test/inMemoryServer';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { MatchesScreen } from './MatchesScreen';

function renderMatches(overrides) {
  inMemoryServer.setResponse('GET /matches', buildMatchList(overrides));
  return renderScreen(MatchesScreen);
}

test.each([
  [
    {
      specialties: ['anxiety', 'focus', 'sleep'],
      languages: ['en'],
      times: ['morning'],
    },
    'Treats anxiety, focus and sleep. Free mornings.',
  ],
  [
    { languages: ['es'], isPreferredGender: true },
    'Speaks Spanish. A woman, as you preferred.',
  ],
  [{}, 'Takes your insurance and new patients.'],
])('the reasons %j read as %p', async (reasons, expectedText) => {
  await renderMatches({ results: [buildMatch({ reasons })] });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a card opens its clinician', async () => {
  const { onNavigate } = await renderMatches();

  await pressButton(/Amara Okafor/);

  expect(onNavigate).toHaveBeenCalledWith('ClinicianDetail', {
    clinicianId: 'clinician-1',
  });
});

test('an opening that the picker cannot reach is not offered', async () => {
  await renderMatches({
    results: [buildMatch({ nextSlotStart: addMinutes(20 * 24 * 60) })],
  });

  expect(
    await screen.findByText('No openings in the next two weeks'),
  ).toBeOnTheScreen();
});

test.each([
  ['state', /is licensed in Wyoming/],
  ['payer', /is in-network with Aetna/],
  ['capacity', /aren’t taking new patients/],
])('the empty state names the cause %s', async (emptyReason, expectedText) => {
  await renderMatches({ results: [], emptyReason, state: 'WY' });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Edit preferences', 'Preferences', undefined],
  ['Settings', 'Settings', undefined],
  [
    'Contact care team',
    'Messages',
    { draft: expect.stringContaining('Wyoming') },
  ],
])(
  'the empty state’s %p opens %s',
  async (name, expectedRoute, expectedParams) => {
    const { onNavigate } = await renderMatches({
      results: [],
      emptyReason: 'state',
      state: 'WY',
    });
    await screen.findByText('No matches yet');

    await pressButton(name);

    expect(onNavigate).toHaveBeenCalledWith(expectedRoute, expectedParams);
  },
);

test('rejected insurance offers its form', async () => {
  inMemoryServer.setResponse(
    'GET /insurance',
    buildInsurance({ verified: 'rejected', rejectionReason: 'Expired.' }),
  );
  const { onNavigate } = await renderMatches();

  await pressButton('Update insurance');

  expect(onNavigate).toHaveBeenCalledWith('Insurance', { isEditing: true });
});

test('Retry loads the matches after a failure', async () => {
  inMemoryServer.failNextRequest('GET /matches', { status: 500 });
  await renderMatches();

  await pressButton('Retry');

  expect(await screen.findByText('1 clinician fits you')).toBeOnTheScreen();
});
