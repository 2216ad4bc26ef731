import { act, screen } from '@testing-library/react-native';

import { renderScreen } from '../../test/renderScreen';
import { navigationContainer } from '../navigation/navigationContainer';
import { Sheet } from './Sheet';

const SheetScreen = () => <Sheet isVisible title="Open sheet" />;
const TargetScreen = () => null;

// A covered screen counts as hidden, although its native modal would still be drawn.
const querySheet = () =>
  screen.queryByText('Open sheet', { includeHiddenElements: true });

beforeEach(async () => {
  await renderScreen(SheetScreen, {
    routes: [{ name: 'Target', component: TargetScreen }],
  });
  await act(async () => navigationContainer.navigate('Target'));
});

test('closes while another screen covers its own', () => {
  expect(querySheet()).toBeNull();
});

test('opens again when its screen returns', async () => {
  await act(async () => navigationContainer.goBack());

  expect(querySheet()).toBeOnTheScreen();
});
