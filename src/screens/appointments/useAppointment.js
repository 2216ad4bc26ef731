import {
  appointmentsApi,
  useGetAppointmentQuery,
} from '../../api/appointmentsApi';
import { scheduleApi } from '../../api/scheduleApi';
import { useListFallback } from '../../hooks/useListFallback';

const { getPastAppointments, getUpcomingAppointments } =
  appointmentsApi.endpoints;

/** Returns the query for appointment `id`, with its row from a cached list until it loads. */
export function useAppointment(id) {
  let query = useGetAppointmentQuery(id);
  query = useListFallback(query, getUpcomingAppointments, id);
  query = useListFallback(query, getPastAppointments, id);
  return useListFallback(query, scheduleApi.endpoints.getSchedule, id);
}
