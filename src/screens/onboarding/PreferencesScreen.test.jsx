import { screen } from '@testing-library/react-native';

import { inMemoryServer } from '../../../test/inMemoryServer';
import { pressButton, pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { PreferencesScreen } from './PreferencesScreen';

test.each([
  [/New York/, 'PatientDetails'],
  [/Aetna/, 'Insurance'],
])('the row %p opens %s for editing', async (name, expectedRoute) => {
  const { onNavigate } = await renderScreen(PreferencesScreen);

  await pressButton(name);

  expect(onNavigate).toHaveBeenCalledWith(expectedRoute, { isEditing: true });
});

test('one answer is changed without repeating the assessment', async () => {
  await renderScreen(PreferencesScreen);

  await pressButton(/Concerns/);
  await pressControl('checkbox', 'Sleep');
  await pressButton('Save');

  await screen.findByText('Saved');
  expect(inMemoryServer.getRequests('PATCH /assessment')[0].body).toEqual({
    answers: { concerns: ['anxiety', 'sleep'] },
  });
});
