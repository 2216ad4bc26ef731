import { screen } from '@testing-library/react-native';

import { buildCheckIn } from '../../../test/factories/checkIns';
import { renderScreen } from '../../../test/renderScreen';
import { CheckInResult } from './CheckInResult';

test('a score is shown with the crisis line', async () => {
  const checkIn = buildCheckIn({
    kind: 'phq9',
    score: 24,
    maxScore: 27,
    band: 'severe',
  });

  await renderScreen(() => <CheckInResult checkIn={checkIn} />);

  expect(await screen.findByText(/988 is open/)).toBeOnTheScreen();
});
