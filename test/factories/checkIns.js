import moment from 'moment-timezone';

import { buildUser } from './session';

export function getToday() {
  return moment.tz(buildUser().timeZone).format('YYYY-MM-DD');
}

export function buildCheckInStatus(overrides) {
  return {
    date: getToday(),
    mood: null,
    due: [],
    nextWeeklyDate: '2030-01-21',
    ...overrides,
  };
}

export function buildCheckIn(overrides) {
  return {
    id: 'check-in-1',
    kind: 'weekly',
    date: '2030-01-14',
    answers: [0, 1, 2, 0, 0, 1, 0],
    selfHarmIndex: 6,
    score: null,
    maxScore: null,
    band: null,
    ...overrides,
  };
}

export function buildQuestionnaire(overrides) {
  return {
    instrument: 'phq9',
    instructions: '',
    items: [
      {
        text: 'Sample item',
        options: ['Never', 'Sometimes', 'Often', 'Always'],
      },
    ],
    selfHarmIndex: null,
    copyright: '',
    ...overrides,
  };
}

export function buildScoreTrend(overrides) {
  const points = [
    { date: '2020-01-06', value: 17 },
    { date: '2020-02-03', value: 8 },
  ];
  return {
    points,
    baseline: points[0],
    maxScore: 27,
    band: 'mild',
    outcome: 'response',
    ...overrides,
  };
}

export function buildTrends(overrides) {
  return {
    phq9: null,
    gad7: null,
    moods: [],
    medicationMarkers: [],
    ...overrides,
  };
}

export function buildProgress(overrides) {
  return {
    trends: buildTrends(),
    adherence: [],
    latestWeeklyDate: null,
    safetyAlerts: [],
    ...overrides,
  };
}

export function buildDoseTime(overrides) {
  return { id: 'dose-time-1', time: '08:00', logs: [], ...overrides };
}

export function buildMedicationDoses(overrides) {
  return {
    id: 'medication-1',
    name: 'Sertraline',
    dose: '50 mg',
    sig: '1 tablet each morning',
    doseTimes: [buildDoseTime()],
    ...overrides,
  };
}

export function buildSafetyAlert(overrides) {
  const answeredAt = moment().subtract(25, 'minutes').toISOString();
  return {
    id: 'alert-1',
    patient: { id: 'patient-2', name: 'Jordan Beck', age: 27, state: 'NY' },
    patientPhone: '+15185550142',
    emergencyContact: null,
    kind: 'phq9',
    answer: 1,
    submittedAnswer: null,
    answeredAt,
    createdAt: answeredAt,
    escalatedAt: null,
    acknowledgedAt: null,
    acknowledgedBy: null,
    note: '',
    ...overrides,
  };
}
