import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useGetOnboardingQuery } from '../api/patientsApi';
import { useIsOffline } from '../hooks/useIsOffline';
import { ONBOARDING_ROUTES } from '../hooks/useStartBooking';

/**
 * Opens the patient's unfinished onboarding step above the tabs, once per launch or sign-in.
 * Returns false until the step is known. Only a finished onboarding is trusted from the cache.
 */
export function useResumeOnboarding() {
  const navigation = useNavigation();
  const route = useRoute();
  const isOffline = useIsOffline();
  const { data, isError, fulfilledTimeStamp } = useGetOnboardingQuery();
  const [cachedTimeStamp] = useState(fulfilledTimeStamp);
  const [decision, setDecision] = useState(null);

  const isFresh = fulfilledTimeStamp !== cachedTimeStamp;
  if (
    !decision &&
    (isFresh || isError || isOffline || data?.step === 'complete')
  ) {
    // A notification or a link may have opened its target already.
    const hasOtherTarget =
      route.params !== undefined || !navigation.isFocused();
    const needsConnection = !isFresh && data?.step === 'matches';
    setDecision({
      routeName:
        hasOtherTarget || needsConnection
          ? null
          : ONBOARDING_ROUTES[data?.step],
    });
  }

  useEffect(() => {
    if (decision?.routeName) {
      navigation.navigate(decision.routeName);
    }
  }, [decision, navigation]);

  return decision !== null;
}
