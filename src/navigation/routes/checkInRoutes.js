import { CheckInFormScreen } from '../../screens/checkIn/CheckInFormScreen';
import { DoseTimesScreen } from '../../screens/checkIn/DoseTimesScreen';
import { CheckInHistoryScreen } from '../../screens/clinician/progress/CheckInHistoryScreen';
import { SafetyAlertScreen } from '../../screens/clinician/safety/SafetyAlertScreen';

export const checkInRoutes = {
  patient: [
    { name: 'CheckInForm', component: CheckInFormScreen },
    { name: 'DoseTimes', component: DoseTimesScreen },
  ],
  clinician: [
    { name: 'CheckInHistory', component: CheckInHistoryScreen },
    // Each alert gets its own screen, so a typed note never moves to another patient's alert.
    {
      name: 'SafetyAlert',
      component: SafetyAlertScreen,
      getId: ({ params }) => params.id,
    },
  ],
};
