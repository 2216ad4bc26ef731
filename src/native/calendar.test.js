import { Platform } from 'react-native';
import calendarEvents from 'react-native-calendar-events';
import { requestMultiple } from 'react-native-permissions';

import { calendar } from './calendar';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-calendar-events', () => ({
  __esModule: true,
  default: {
    findCalendars: jest.fn(),
    findEventById: jest.fn(),
    saveEvent: jest.fn(),
  },
}));

const EVENT = {
  title: 'Appointment',
  notes: 'Open the app.',
  start: '2027-02-08T10:00:00Z',
  end: '2027-02-08T10:30:00Z',
};

const getSavedDetails = () => calendarEvents.saveEvent.mock.lastCall[1];

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test('saves dates with milliseconds', async () => {
  await calendar.saveEvent(EVENT);

  expect(calendarEvents.saveEvent).toHaveBeenLastCalledWith('Appointment', {
    notes: 'Open the app.',
    startDate: '2027-02-08T10:00:00.000Z',
    endDate: '2027-02-08T10:30:00.000Z',
  });
});

test('rejects when access is blocked', async () => {
  requestMultiple.mockResolvedValueOnce({
    'ios.permission.CALENDARS': 'blocked',
  });

  await expect(calendar.saveEvent(EVENT)).rejects.toMatchObject({
    code: 'calendar_permission_denied',
  });
});

test('updates an event that still exists', async () => {
  calendarEvents.findEventById.mockResolvedValue({ id: 'event-1' });

  await calendar.saveEvent({ ...EVENT, id: 'event-1' });

  expect(getSavedDetails().id).toBe('event-1');
});

test('creates a new event in place of a deleted one', async () => {
  calendarEvents.findEventById.mockResolvedValue(null);

  await calendar.saveEvent({ ...EVENT, id: 'event-1' });

  expect(getSavedDetails()).not.toHaveProperty('id');
});

test('chooses the writable primary calendar on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  calendarEvents.findCalendars.mockResolvedValue([
    { id: '1', allowsModifications: false, isPrimary: true },
    { id: '2', allowsModifications: true, isPrimary: false },
    { id: '3', allowsModifications: true, isPrimary: true },
  ]);

  await calendar.saveEvent(EVENT);

  expect(getSavedDetails().calendarId).toBe('3');
});

test('rejects when Android has no writable calendar', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  calendarEvents.findCalendars.mockResolvedValue([]);

  await expect(calendar.saveEvent(EVENT)).rejects.toMatchObject({
    code: 'calendar_unavailable',
  });
});
