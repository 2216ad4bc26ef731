import { useGetUpcomingAppointmentsInfiniteQuery } from '../../api/appointmentsApi';
import { useGetDoseScheduleQuery } from '../../api/doseApi';
import { flattenPages } from '../../api/endpointOptions';
import { useGetNotificationPreferencesQuery } from '../../api/notificationsApi';
import { PermissionSheet } from './PermissionSheet';

/** Keeps the queries behind local reminders fresh, and asks for permission once a visit is booked. */
export function PatientReminders({ canAskPermission }) {
  const { data: appointmentPages } = useGetUpcomingAppointmentsInfiniteQuery();
  useGetDoseScheduleQuery();
  useGetNotificationPreferencesQuery();

  const hasVisit = flattenPages(appointmentPages)?.length > 0;
  return hasVisit && canAskPermission ? (
    <PermissionSheet role="patient" />
  ) : null;
}
