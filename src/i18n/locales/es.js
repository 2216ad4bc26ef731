import appointments from './es/appointments.json';
import auth from './es/auth.json';
import availability from './es/availability.json';
import booking from './es/booking.json';
import chart from './es/chart.json';
import checkIn from './es/checkIn.json';
import common from './es/common.json';
import home from './es/home.json';
import medications from './es/medications.json';
import messages from './es/messages.json';
import notifications from './es/notifications.json';
import onboarding from './es/onboarding.json';
import records from './es/records.json';
import refills from './es/refills.json';
import schedule from './es/schedule.json';
import settings from './es/settings.json';
import time from './es/time.json';
import visit from './es/visit.json';

export const es = {
  appointments,
  auth,
  availability,
  booking,
  chart,
  checkIn,
  common,
  home,
  medications,
  messages,
  notifications,
  onboarding,
  records,
  refills,
  schedule,
  settings,
  time,
  visit,
};
