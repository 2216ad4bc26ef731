/** How often a screen compares the server's time with an appointment's instants. */
export const CLOCK_INTERVAL_MS = 1000;

export function isUpcoming({ status }) {
  return status === 'scheduled' || status === 'in_progress';
}

/** Returns "early", "open" or "closed". `now` is the server's time in epoch milliseconds. */
export function getJoinState(appointment, now) {
  if (!isUpcoming(appointment) || now > Date.parse(appointment.joinClosesAt)) {
    return 'closed';
  }
  return now < Date.parse(appointment.joinOpensAt) ? 'early' : 'open';
}

export function canPatientChange({ status, changeDeadline }, now) {
  return status === 'scheduled' && now <= Date.parse(changeDeadline);
}

export function canMarkNoShow({ noShowOpensAt }, now) {
  return noShowOpensAt !== null && now >= Date.parse(noShowOpensAt);
}
