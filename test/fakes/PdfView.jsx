export function createFakePdfView() {
  return () => null;
}
