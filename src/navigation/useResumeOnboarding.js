import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useGetOnboardingQuery } from '../api/patientsApi';
import { useIsOffline } from '../hooks/useIsOffline';
import { ONBOARDING_ROUTES } from '../hooks/useStartBooking';

const FRESH_STEP_TIMEOUT_MS = 4000;

/**
 * Opens the patient's unfinished onboarding step above the tabs, once per launch or sign-in.
 * Returns false until the step is known. A cached unfinished step may be outdated, so it is used
 * only if the server fails or does not answer within FRESH_STEP_TIMEOUT_MS.
 */
export function useResumeOnboarding() {
  const navigation = useNavigation();
  const route = useRoute();
  const isOffline = useIsOffline();
  const { data, isError, fulfilledTimeStamp } = useGetOnboardingQuery();
  const [cachedTimeStamp] = useState(fulfilledTimeStamp);
  const [decision, setDecision] = useState(null);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  const isFresh = fulfilledTimeStamp !== cachedTimeStamp;
  const isCacheUsable = data && (data.step === 'complete' || hasTimedOut);
  if (!decision && (isFresh || isError || isOffline || isCacheUsable)) {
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
    if (decision) {
      return undefined;
    }
    const timer = setTimeout(() => setHasTimedOut(true), FRESH_STEP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [decision]);

  useEffect(() => {
    if (decision?.routeName) {
      navigation.navigate(decision.routeName);
    }
  }, [decision, navigation]);

  return decision !== null;
}
