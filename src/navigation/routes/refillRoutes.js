import { MedicationFormScreen } from '../../screens/clinician/medications/MedicationFormScreen';
import { RefillReviewScreen } from '../../screens/clinician/refillQueue/RefillReviewScreen';
import { HealthHistoryScreen } from '../../screens/refills/HealthHistoryScreen';
import { MedicationInfoScreen } from '../../screens/refills/MedicationInfoScreen';
import { PharmaciesScreen } from '../../screens/refills/PharmaciesScreen';
import { PharmacyFormScreen } from '../../screens/refills/PharmacyFormScreen';
import { RefillDetailScreen } from '../../screens/refills/RefillDetailScreen';
import { RefillHistoryScreen } from '../../screens/refills/RefillHistoryScreen';
import { RequestRefillScreen } from '../../screens/refills/RequestRefillScreen';

export const refillRoutes = {
  patient: [
    { name: 'HealthHistory', component: HealthHistoryScreen },
    { name: 'MedicationInfo', component: MedicationInfoScreen },
    { name: 'Pharmacies', component: PharmaciesScreen },
    { name: 'PharmacyForm', component: PharmacyFormScreen },
    { name: 'RefillDetail', component: RefillDetailScreen },
    { name: 'RefillHistory', component: RefillHistoryScreen },
    { name: 'RequestRefill', component: RequestRefillScreen },
  ],
  clinician: [
    { name: 'MedicationForm', component: MedicationFormScreen },
    { name: 'RefillDetail', component: RefillReviewScreen },
  ],
};
