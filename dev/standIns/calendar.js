import moment from 'moment';

const formatInstant = instant =>
  moment.utc(instant).format('YYYYMMDD[T]HHmmss[Z]');

/** Downloads the event as an iCalendar file. */
export const calendar = {
  async saveEvent({ id = crypto.randomUUID(), title, notes, start, end }) {
    const lines = [
      'BEGIN:VCALENDAR',
      'VERSION:2.0',
      'PRODID:-//Fernwell//Preview//EN',
      'BEGIN:VEVENT',
      `UID:${id}`,
      `DTSTAMP:${formatInstant(Date.now())}`,
      `DTSTART:${formatInstant(start)}`,
      `DTEND:${formatInstant(end)}`,
      `SUMMARY:${title}`,
      `DESCRIPTION:${notes}`,
      'END:VEVENT',
      'END:VCALENDAR',
    ];
    const link = document.createElement('a');
    link.href = `data:text/calendar,${encodeURIComponent(lines.join('\r\n'))}`;
    link.download = 'appointment.ics';
    link.click();
    return id;
  },
};
