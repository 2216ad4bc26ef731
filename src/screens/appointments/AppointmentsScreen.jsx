export function AppointmentsScreen() {
  return null;
}
