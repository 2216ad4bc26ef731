import { Platform } from 'react-native';
import {
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

export const calendar = {
  /**
   * Creates an event, or updates the event `id` if it still exists, and resolves to its id.
   * Rejects with the `code` "calendar_permission_denied" or "calendar_unavailable".
   */
  async saveEvent({ id, title, notes, start, end }) {
    await requestAccess();
    // The library creates its iOS event store on load, and one created before the grant cannot save.
    const calendarEvents = require('react-native-calendar-events').default;

    const existingEvent = id && (await calendarEvents.findEventById(id));
    const target = existingEvent
      ? { id }
      : await chooseCalendar(calendarEvents);
    return calendarEvents.saveEvent(title, {
      ...target,
      ...(Platform.OS === 'ios' ? { notes } : { description: notes }),
      // Android parses only the format with milliseconds and "Z".
      startDate: new Date(start).toISOString(),
      endDate: new Date(end).toISOString(),
    });
  },
};

// The library's own permission request fails on iOS 17 and later.
async function requestAccess() {
  const results = await requestMultiple(
    Platform.OS === 'ios'
      ? [PERMISSIONS.IOS.CALENDARS]
      : [PERMISSIONS.ANDROID.READ_CALENDAR, PERMISSIONS.ANDROID.WRITE_CALENDAR],
  );
  if (Object.values(results).some(result => result !== RESULTS.GRANTED)) {
    throw createError('calendar_permission_denied');
  }
}

// iOS uses the user's default calendar. Android would use the id 1, which may not exist.
async function chooseCalendar(calendarEvents) {
  if (Platform.OS === 'ios') {
    return {};
  }
  const calendars = await calendarEvents.findCalendars();
  const writableCalendars = calendars.filter(
    ({ allowsModifications }) => allowsModifications,
  );
  const chosenCalendar =
    writableCalendars.find(({ isPrimary }) => isPrimary) ??
    writableCalendars[0];
  if (!chosenCalendar) {
    throw createError('calendar_unavailable');
  }
  return { calendarId: chosenCalendar.id };
}

function createError(code) {
  return Object.assign(new Error(`saveEvent failed with code=${code}.`), {
    code,
  });
}
