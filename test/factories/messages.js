import { buildClinicianSummary, buildPatientSummary } from './people';

export function buildMessage(overrides) {
  return {
    id: 'message-1',
    idempotencyKey: 'key-1',
    body: 'Is it normal to feel queasy?',
    senderId: 'patient-1',
    senderRole: 'patient',
    clinician: null,
    createdAt: '2027-01-05T21:12:00Z',
    readAt: null,
    ...overrides,
  };
}

export function buildClinicianMessage(overrides) {
  return buildMessage({
    id: 'message-2',
    idempotencyKey: 'key-2',
    body: 'It usually settles.',
    senderId: 'clinician-user-1',
    senderRole: 'clinician',
    clinician: buildClinicianSummary(),
    createdAt: '2027-01-06T13:40:00Z',
    ...overrides,
  });
}

export function buildThread(overrides) {
  return {
    id: 'patient-1',
    patient: buildPatientSummary(),
    awaitingReplySince: null,
    ...overrides,
  };
}
