import { BookingConfirmScreen } from '../../screens/booking/BookingConfirmScreen';
import { BookingDoneScreen } from '../../screens/booking/BookingDoneScreen';
import { ClinicianDetailScreen } from '../../screens/booking/ClinicianDetailScreen';
import { MatchesScreen } from '../../screens/booking/MatchesScreen';
import { AssessmentScreen } from '../../screens/onboarding/AssessmentScreen';
import { InsuranceScreen } from '../../screens/onboarding/InsuranceScreen';
import { PatientDetailsScreen } from '../../screens/onboarding/PatientDetailsScreen';
import { PreferencesScreen } from '../../screens/onboarding/PreferencesScreen';

export const onboardingRoutes = {
  patient: [
    { name: 'Assessment', component: AssessmentScreen },
    { name: 'PatientDetails', component: PatientDetailsScreen },
    { name: 'Insurance', component: InsuranceScreen },
    { name: 'Preferences', component: PreferencesScreen },
    { name: 'Matches', component: MatchesScreen },
    { name: 'ClinicianDetail', component: ClinicianDetailScreen },
    { name: 'BookingConfirm', component: BookingConfirmScreen },
    { name: 'BookingDone', component: BookingDoneScreen },
  ],
};
