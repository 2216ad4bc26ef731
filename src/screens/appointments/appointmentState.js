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

/** Whether the patient could still change the visit at `now` if it began at `newStart`. */
export function canPatientChangeAfterMove(
  { start, changeDeadline },
  newStart,
  now,
) {
  const noticeMs = Date.parse(start) - Date.parse(changeDeadline);
  return now <= Date.parse(newStart) - noticeMs;
}

function canMarkNoShow({ noShowOpensAt }, now) {
  return noShowOpensAt !== null && now >= Date.parse(noShowOpensAt);
}

/** Returns the ways in which the clinician can close the visit at `now`. */
export function getAvailableOutcomes(appointment, now) {
  if (appointment.status === 'in_progress') {
    return ['ended', 'heldByPhone'];
  }
  if (
    appointment.status !== 'scheduled' ||
    getJoinState(appointment, now) === 'early'
  ) {
    return [];
  }
  return canMarkNoShow(appointment, now)
    ? ['heldByPhone', 'noShow']
    : ['heldByPhone'];
}
