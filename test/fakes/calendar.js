export function createFakeCalendar() {
  return { saveEvent: jest.fn(async ({ id = 'event-1' }) => id) };
}
