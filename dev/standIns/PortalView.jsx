export function PortalView() {
  return null;
}
