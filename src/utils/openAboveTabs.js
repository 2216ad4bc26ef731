/** Replaces every screen above the tabs with the route `name`, so that Back leaves a finished flow. */
export function openAboveTabs(navigation, name, params) {
  const [tabsRoute] = navigation.getState().routes;
  navigation.reset({ index: 1, routes: [tabsRoute, { name, params }] });
}
