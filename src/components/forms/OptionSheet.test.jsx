import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test/renderScreen';
import { getStateOptions } from '../../utils/usStates';
import { OptionSheet } from './OptionSheet';

const StateSheet = () => (
  <OptionSheet title="State" options={getStateOptions()} />
);

test.each([
  ['wy', 'Wyoming'],
  ['va', 'Virginia'],
  ['kan', 'Kansas'],
])('searching for "%s" lists %s first', async (searchText, expected) => {
  await renderScreen(StateSheet);

  await fireEvent.changeText(screen.getByLabelText('Search'), searchText);

  expect(screen.getAllByRole('radio')[0]).toHaveTextContent(expected);
});
