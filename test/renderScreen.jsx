import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { Text } from 'react-native';

import { AppProviders } from '../src/AppProviders';
import { navigationContainer } from '../src/navigation/navigationContainer';
import {
  NativeStack,
  renderRoutes,
  STACK_OPTIONS,
} from '../src/navigation/stack';
import { createTestStore } from './createTestStore';

function PreviousScreen() {
  return <Text>Previous screen</Text>;
}

/**
 * Renders `component` with `params` above a screen that reads "Previous screen", on the real store.
 * A navigation to a name outside `routes` calls the returned `onNavigate(name, params)` mock.
 * Other options go to createTestStore.
 */
export async function renderScreen(
  component,
  { params, routes = [], ...storeOptions } = {},
) {
  const { store, services } = await createTestStore(storeOptions);
  const onNavigate = jest.fn();

  render(
    <AppProviders services={services} store={store}>
      <NavigationContainer
        ref={navigationContainer}
        initialState={{
          routes: [{ name: 'Previous' }, { name: 'Subject', params }],
        }}
        onUnhandledAction={({ payload }) =>
          onNavigate(payload?.name, payload?.params)
        }
      >
        <NativeStack.Navigator screenOptions={STACK_OPTIONS}>
          {renderRoutes([
            { name: 'Previous', component: PreviousScreen },
            { name: 'Subject', component },
            ...routes,
          ])}
        </NativeStack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  return { store, services, onNavigate };
}
