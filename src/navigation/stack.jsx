import { createNativeStackNavigator } from '@react-navigation/native-stack';

export const NativeStack = createNativeStackNavigator();

// <Screen> draws the header.
export const STACK_OPTIONS = { headerShown: false };

/** `routes` is a list of Screen props: `{ name, component, options?, getId? }`. */
export function renderRoutes(routes) {
  return routes.map(route => (
    <NativeStack.Screen key={route.name} {...route} />
  ));
}
