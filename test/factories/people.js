export function buildClinicianSummary() {
  return {
    id: 'clinician-1',
    name: 'Amara Okafor',
    credential: 'MD',
    displayName: 'Dr. Amara Okafor',
    shortName: 'Dr. Okafor',
    photoUrl: null,
  };
}

export function buildPatientSummary() {
  return { id: 'patient-1', name: 'Maya Reyes', age: 32, state: 'NY' };
}
