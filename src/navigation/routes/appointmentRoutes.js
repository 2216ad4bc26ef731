import { AppointmentDetailScreen } from '../../screens/appointments/AppointmentDetailScreen';
import { BookFollowUpScreen } from '../../screens/appointments/BookFollowUpScreen';
import { RescheduleScreen } from '../../screens/appointments/RescheduleScreen';
import { AvailabilityScreen } from '../../screens/clinician/availability/AvailabilityScreen';

const SHARED_ROUTES = [
  { name: 'AppointmentDetail', component: AppointmentDetailScreen },
  { name: 'Reschedule', component: RescheduleScreen },
];

export const appointmentRoutes = {
  patient: SHARED_ROUTES,
  clinician: [
    ...SHARED_ROUTES,
    { name: 'Availability', component: AvailabilityScreen },
    { name: 'BookFollowUp', component: BookFollowUpScreen },
  ],
};
