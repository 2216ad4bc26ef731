import { useNavigation } from '@react-navigation/native';

import { useGetOnboardingQuery } from '../api/patientsApi';
import { useAction } from './useAction';

/** The route of each unfinished onboarding step. */
export const ONBOARDING_ROUTES = {
  assessment: 'Assessment',
  details: 'PatientDetails',
  insurance: 'Insurance',
  matches: 'Matches',
};

/** Returns `startBooking()`, which opens the unfinished onboarding step or the slot picker. */
export function useStartBooking() {
  const navigation = useNavigation();
  const { data: onboarding, refetch } = useGetOnboardingQuery();

  const [startBooking] = useAction(async () => {
    const { step, assignedClinicianId } =
      onboarding ?? (await refetch().unwrap());
    if (step === 'complete') {
      navigation.navigate('ClinicianDetail', {
        clinicianId: assignedClinicianId,
      });
    } else {
      navigation.navigate(ONBOARDING_ROUTES[step]);
    }
  });
  return startBooking;
}
