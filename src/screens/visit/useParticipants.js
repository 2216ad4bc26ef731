import { useUser } from '../../hooks/useUser';
import { getFirstName } from '../../utils/names';

/** Returns the user's `role` in `appointment`, and the other participant as `peer`. */
export function useParticipants({ patient, clinician }) {
  if (useUser()?.role === 'clinician') {
    const peer = {
      name: patient.name,
      displayName: patient.name,
      shortName: getFirstName(patient.name),
    };
    return { role: 'clinician', peer };
  }
  return { role: 'patient', peer: clinician };
}
