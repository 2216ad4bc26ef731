import { buildClinicianSummary } from './people';

export function buildOnboarding(overrides) {
  return {
    step: 'complete',
    assignedClinicianId: 'clinician-1',
    coverageMismatch: null,
    ...overrides,
  };
}

export function buildProfile(overrides) {
  return {
    userId: 'patient-1',
    legalName: 'Maya Reyes',
    dob: '1994-05-17',
    state: 'NY',
    phone: '+15185550142',
    timeZone: 'America/New_York',
    telehealthConsent: true,
    consentVersion: '2027-01',
    consentedAt: '2027-01-04T15:00:00Z',
    assignedClinicianId: 'clinician-1',
    preferredPharmacyId: null,
    ...overrides,
  };
}

export function buildQuestions() {
  return [
    {
      id: 'concerns',
      title: 'What would you like help with?',
      topic: 'Concerns',
      isMultiSelect: true,
      options: [
        { id: 'anxiety', text: 'Anxiety' },
        { id: 'sleep', text: 'Sleep' },
      ],
    },
    {
      id: 'duration',
      title: 'How long have you felt this way?',
      topic: 'For how long',
      isMultiSelect: false,
      options: [
        { id: 'weeks', text: 'A few weeks' },
        { id: 'months', text: 'A few months' },
      ],
    },
  ];
}

export function buildAssessment(overrides) {
  return {
    id: 'assessment-1',
    patientId: 'patient-1',
    answers: {
      concerns: ['anxiety'],
      duration: ['months'],
      days: ['weekdays'],
      times: ['morning'],
    },
    status: 'submitted',
    submittedAt: '2027-01-04T15:00:00Z',
    ...overrides,
  };
}

export function buildPayers() {
  return [
    'Aetna',
    'Anthem',
    'Blue Cross Blue Shield',
    'Cigna',
    'Humana',
    'Medicare',
    'Oscar Health',
  ].map((name, index) => ({ id: `payer-${index + 1}`, name }));
}

export function buildInsurance(overrides) {
  return {
    id: 'insurance-1',
    patientId: 'patient-1',
    payerId: 'payer-1',
    payerName: 'Aetna',
    memberId: 'W284119730',
    groupNumber: '',
    cardFrontUrl: null,
    cardBackUrl: null,
    verified: 'verified',
    rejectionReason: '',
    ...overrides,
  };
}

const CLINICIAN_PROFILE = {
  ...buildClinicianSummary(),
  gender: 'female',
  bio: 'I help adults whose worry keeps them up at night.',
  specialties: ['anxiety', 'sleep'],
  languages: ['en', 'es'],
  acceptingNew: true,
};

export function buildMatch({ reasons, ...overrides } = {}) {
  return {
    ...CLINICIAN_PROFILE,
    nextSlotStart: null,
    reasons: {
      specialties: [],
      languages: [],
      isPreferredGender: false,
      times: [],
      ...reasons,
    },
    ...overrides,
  };
}

export function buildMatchList(overrides) {
  return {
    results: [buildMatch()],
    emptyReason: null,
    state: 'NY',
    payerName: 'Aetna',
    ...overrides,
  };
}

export function buildClinicianDetail({ bookingTerms, ...overrides } = {}) {
  return {
    ...CLINICIAN_PROFILE,
    isInNetwork: true,
    bookingTerms: {
      visitType: 'evaluation',
      scheduledEvaluationId: null,
      joinLeadMin: 10,
      changeNoticeMin: 24 * 60,
      ...bookingTerms,
    },
    ...overrides,
  };
}
