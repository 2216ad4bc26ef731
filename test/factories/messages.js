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
    clinician: {
      id: 'clinician-1',
      name: 'Amara Okafor',
      credential: 'MD',
      displayName: 'Dr. Amara Okafor',
      shortName: 'Dr. Okafor',
      photoUrl: null,
    },
    createdAt: '2027-01-06T13:40:00Z',
    ...overrides,
  });
}

export function buildThread(overrides) {
  return {
    id: 'patient-1',
    patient: { id: 'patient-1', name: 'Maya Reyes', age: 32, state: 'NY' },
    awaitingReplySince: null,
    ...overrides,
  };
}
