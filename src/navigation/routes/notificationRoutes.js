import { ClinicianThreadScreen } from '../../screens/messages/ClinicianThreadScreen';
import { PatientThreadScreen } from '../../screens/messages/PatientThreadScreen';
import { NotAvailableScreen } from '../../screens/notifications/NotAvailableScreen';
import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';

const SHARED_ROUTES = [
  { name: 'Notifications', component: NotificationsScreen },
  { name: 'NotificationSettings', component: NotificationSettingsScreen },
  { name: 'NotAvailable', component: NotAvailableScreen },
];

export const notificationRoutes = {
  patient: [
    ...SHARED_ROUTES,
    { name: 'Messages', component: PatientThreadScreen },
  ],
  clinician: [
    ...SHARED_ROUTES,
    { name: 'Messages', component: ClinicianThreadScreen },
  ],
};
