export function createFakePortalView() {
  return () => null;
}
