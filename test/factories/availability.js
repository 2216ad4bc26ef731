export function buildWeeklyHours(overrides) {
  return {
    blocks: [
      { weekday: 1, startMinute: 540, endMinute: 720, visitType: 'evaluation' },
    ],
    visitDurations: [
      { visitType: 'evaluation', durationMin: 60 },
      { visitType: 'follow_up', durationMin: 30 },
    ],
    ...overrides,
  };
}

/** March 4 to 6, 2030, in New York. */
export function buildTimeOff(overrides) {
  return {
    id: 'time-off-1',
    start: '2030-03-04T05:00:00Z',
    end: '2030-03-07T05:00:00Z',
    overlappingAppointments: [],
    ...overrides,
  };
}
