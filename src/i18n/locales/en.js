import appointments from './en/appointments.json';
import auth from './en/auth.json';
import availability from './en/availability.json';
import booking from './en/booking.json';
import chart from './en/chart.json';
import checkIn from './en/checkIn.json';
import common from './en/common.json';
import home from './en/home.json';
import medications from './en/medications.json';
import messages from './en/messages.json';
import notifications from './en/notifications.json';
import onboarding from './en/onboarding.json';
import records from './en/records.json';
import refills from './en/refills.json';
import schedule from './en/schedule.json';
import settings from './en/settings.json';
import time from './en/time.json';
import visit from './en/visit.json';

export const en = {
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
