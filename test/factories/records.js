import { buildClinicianSummary, buildPatientSummary } from './people';

const clinician = buildClinicianSummary();
const patient = buildPatientSummary();
const POSTED_RECORD = {
  patientId: patient.id,
  clinician,
  createdAt: '2026-02-08T15:00:00Z',
  isUnread: false,
  retractedAt: null,
  retractionReason: '',
};

export function buildPlan(overrides) {
  return {
    summary: 'Stay on sertraline 50 mg each morning.',
    goals: ['Sleep through the night', 'Worry less'],
    clinician,
    updatedAt: '2026-02-08T15:00:00Z',
    ...overrides,
  };
}

export function buildLabResult(overrides) {
  return {
    ...POSTED_RECORD,
    id: 'lab-1',
    test: 'Vitamin D',
    value: '22',
    unit: 'ng/mL',
    range: '30–100',
    flag: 'low',
    collectedAt: '2026-02-04',
    comment: '',
    ...overrides,
  };
}

export function buildDocument(overrides) {
  return {
    ...POSTED_RECORD,
    id: 'document-1',
    title: 'Sleep guide',
    kind: 'education',
    pageCount: 2,
    fileUrl: '/documents/document-1/file',
    ...overrides,
  };
}

export function buildChartVisit(overrides) {
  return {
    id: 'appointment-1',
    type: 'follow_up',
    status: 'completed',
    start: '2026-02-08T15:00:00Z',
    ...overrides,
  };
}

export function buildSignedNote(overrides) {
  return {
    id: 'appointment-1',
    visit: buildChartVisit(),
    patient,
    clinician,
    body: 'Worry has eased.',
    nextSteps: '',
    addenda: [],
    revision: 1,
    signedAt: '2026-02-08T15:40:00Z',
    canSign: false,
    isUnread: false,
    ...overrides,
  };
}

export function buildDraftNote(overrides) {
  return buildSignedNote({
    body: '',
    revision: 0,
    signedAt: null,
    canSign: true,
    ...overrides,
  });
}

export function buildChartPatient(overrides) {
  return {
    ...patient,
    dob: '1994-05-17',
    phone: '+15185550142',
    allergies: null,
    currentMedications: null,
    ...overrides,
  };
}

export function buildChart(overrides) {
  return {
    patient: buildChartPatient(),
    insurance: { payerName: 'Aetna', verified: 'verified' },
    assessment: [
      { id: 'concerns', topic: 'Concerns', answer: 'Anxiety · Sleep' },
    ],
    plan: buildPlan(),
    medications: [],
    lastNote: null,
    upcomingVisits: [],
    unsignedVisits: [],
    ...overrides,
  };
}
