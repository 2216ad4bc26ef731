import { addMinutes, buildAppointment } from './appointments';

export function buildVisitLocation(overrides) {
  return {
    state: 'NY',
    streetAddress: '',
    emergencyContactName: '',
    emergencyContactPhone: '',
    ...overrides,
  };
}

/** The room of a visit that starts in two minutes. */
export function buildVisitRoom({ appointment, ...overrides } = {}) {
  return {
    appointment: buildAppointment({ start: addMinutes(2), ...appointment }),
    isPeerPresent: false,
    careTeamOfferAt: null,
    location: buildVisitLocation(),
    licensedStates: ['NY'],
    patientPhone: '+15185550117',
    ...overrides,
  };
}
