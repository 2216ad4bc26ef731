import { screen } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  pressControl,
} from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { selectUser } from '../../store/sessionSlice';
import { TimeZoneScreen } from './TimeZoneScreen';

test('saves the chosen zone to the session', async () => {
  const { store } = await renderScreen(TimeZoneScreen);

  await pressControl('radio', /Phoenix/);
  await pressButton('Save');

  await screen.findByText('Time zone saved');
  expect(selectUser(store.getState()).timeZone).toBe('America/Phoenix');
});

test.each([
  ['São Paulo', /Sao Paulo/],
  [' guam', /Guam/],
  ['central', /Chicago/],
])('finds a zone from "%s"', async (searchText, expectedName) => {
  await renderScreen(TimeZoneScreen);

  await fillField('Search for a city', searchText);

  expect(screen.getByRole('radio', { name: expectedName })).toBeOnTheScreen();
});

test('suggests another search when nothing matches', async () => {
  await renderScreen(TimeZoneScreen);

  await fillField('Search for a city', 'Albany');

  expect(screen.getByText(/Try a large city/)).toBeOnTheScreen();
});
