import { buildClinicianSummary, buildPatientSummary } from './people';

const PRESCRIBER = buildClinicianSummary();
const DOSAGE = {
  dose: '50 mg',
  sig: '1 tablet each morning',
  quantity: '30 tablets',
};

export function buildPharmacy(overrides) {
  return {
    id: 'pharmacy-1',
    name: 'Elm Street Pharmacy',
    address: '214 Elm St\nAlbany, NY 12202',
    phone: '+15185550177',
    npi: '',
    isPreferred: true,
    ...overrides,
  };
}

export function buildMedicationChange(overrides) {
  return {
    id: 'change-1',
    kind: 'started',
    ...DOSAGE,
    refillCount: 2,
    note: '',
    clinicianName: PRESCRIBER.shortName,
    createdAt: '2026-11-02T15:00:00Z',
    ...overrides,
  };
}

export function buildMedication(overrides) {
  return {
    id: 'medication-1',
    patientId: 'patient-1',
    name: 'Sertraline',
    ...DOSAGE,
    deaSchedule: 'none',
    refillsLeft: 2,
    maxRefillCount: 11,
    labelSetId: 'set-1',
    labelTitle: 'ZOLOFT (sertraline hydrochloride) tablets',
    labelUrl: 'https://labels.example/set-1',
    prescriber: PRESCRIBER,
    stoppedAt: null,
    revision: 1,
    changes: [buildMedicationChange()],
    latestRefill: null,
    ...overrides,
  };
}

export function buildMedicationChart(overrides) {
  return {
    patientName: 'Maya Reyes',
    allergies: '',
    reportedMedications: null,
    preferredPharmacyName: 'Elm Street Pharmacy',
    medications: [buildMedication()],
    ...overrides,
  };
}

export function buildRefill(overrides) {
  const pharmacy = buildPharmacy();
  return {
    id: 'refill-1',
    patientId: 'patient-1',
    status: 'submitted',
    medicationId: 'medication-1',
    medicationName: 'Sertraline',
    ...DOSAGE,
    pharmacyId: pharmacy.id,
    pharmacyName: pharmacy.name,
    pharmacyAddress: pharmacy.address,
    pharmacyPhone: pharmacy.phone,
    note: '',
    reason: '',
    denialCause: '',
    isRequestedByPatient: true,
    createdAt: '2026-12-01T15:00:00Z',
    decidedAt: null,
    decidedBy: null,
    sentAt: null,
    ...overrides,
  };
}

export function buildDecidedRefill(overrides) {
  return buildRefill({
    status: 'approved',
    patient: buildPatientSummary(),
    decidedAt: '2026-12-02T15:00:00Z',
    decidedBy: PRESCRIBER,
    ...overrides,
  });
}

export function buildPendingRefill(overrides) {
  return buildRefill({
    patient: buildPatientSummary(),
    allergies: '',
    deaSchedule: 'none',
    refillsLeft: 2,
    maxRefillCount: 11,
    lastVisitAt: null,
    lastSentAt: null,
    isOverdue: false,
    ...overrides,
  });
}
