import { LaunchScreen } from './LaunchScreen';
import { getRoutes } from './routes/getRoutes';
import { NativeStack, renderRoutes, STACK_OPTIONS } from './stack';
import { PatientTabs } from './tabs';
import { useResumeOnboarding } from './useResumeOnboarding';

export function PatientNavigator() {
  return (
    <NativeStack.Navigator screenOptions={STACK_OPTIONS}>
      <NativeStack.Screen name="Tabs" component={OnboardingGate} />
      {renderRoutes(getRoutes('patient'))}
    </NativeStack.Navigator>
  );
}

/** Withholds the tabs until the onboarding step is known, so a new patient does not start on Home. */
function OnboardingGate() {
  const isStepKnown = useResumeOnboarding();

  return isStepKnown ? <PatientTabs /> : <LaunchScreen />;
}
