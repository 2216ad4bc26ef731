import { render } from '@testing-library/react-native';

import { App } from '../src/App';
import { createTestStore } from './createTestStore';

/** Renders the whole app. `options` go to createTestStore. */
export async function renderApp(options) {
  const { store, services } = await createTestStore(options);
  render(<App services={services} store={store} />);
  return { store, services };
}
