import { buildClinicianSummary, buildPatientSummary } from './people';

const MINUTE_MS = 60 * 1000;

/** Returns the ISO instant that lies `minutes` after `instant`, which defaults to now. */
export function addMinutes(minutes, instant = Date.now()) {
  return new Date(
    new Date(instant).getTime() + minutes * MINUTE_MS,
  ).toISOString();
}

/** A follow-up in three days. The other instants follow `start`. */
export function buildAppointment({
  start = addMinutes(3 * 24 * 60),
  durationMin = 30,
  ...overrides
} = {}) {
  return {
    id: 'appointment-1',
    patientId: 'patient-1',
    clinicianId: 'clinician-1',
    slotId: 'booked-slot-1',
    callId: 'call-1',
    patient: buildPatientSummary(),
    clinician: buildClinicianSummary(),
    isPatientAssigned: true,
    type: 'follow_up',
    status: 'scheduled',
    start,
    end: addMinutes(durationMin, start),
    durationMin,
    changeDeadline: addMinutes(-24 * 60, start),
    joinOpensAt: addMinutes(-10, start),
    joinClosesAt: addMinutes(30, start),
    noShowOpensAt: addMinutes(15, start),
    reminders: [
      { kind: 'visit_tomorrow', remindAt: addMinutes(-24 * 60, start) },
      { kind: 'visit_soon', remindAt: addMinutes(-15, start) },
    ],
    isHeldByPhone: false,
    cancellationReason: null,
    cancellationNote: '',
    isEarlierOpeningAlertEnabled: false,
    earlierOpeningStart: null,
    createdAt: '2027-01-04T15:00:00Z',
    ...overrides,
  };
}

export function buildScheduleEntry(overrides) {
  return buildAppointment({
    isPatientWaiting: false,
    patientState: null,
    isNoteDue: false,
    ...overrides,
  });
}

export function buildScheduleSummary(overrides) {
  return {
    clinician: buildClinicianSummary(),
    hasWeeklyHours: true,
    todayVisitCount: 0,
    pendingRefillCount: 0,
    openAlertCount: 0,
    overdueNotes: [],
    ...overrides,
  };
}
