/** @import { Appointment, PaginatedAppointmentList } from './schema' */
import { api } from './api';
import { dispatchOnSuccess, PAGINATED, PERSISTED } from './endpointOptions';

/** Shows a mutation's response on the detail screen without waiting for the refetch. */
const cacheAppointment = dispatchOnSuccess(appointment =>
  api.util.updateQueryData('getAppointment', appointment.id, () => appointment),
);

// Closing an evaluation can clear the patient's assigned clinician.
const APPOINTMENT_CHANGE = {
  invalidatesTags: ['Appointments', 'Slots', 'Profile', 'Matches', 'Patients'],
  onQueryStarted: cacheAppointment,
};

export const appointmentsApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {PaginatedAppointmentList} */
    getUpcomingAppointments: build.infiniteQuery({
      ...PAGINATED,
      ...PERSISTED,
      query: ({ pageParam }) => ({
        url: '/appointments',
        params: { period: 'upcoming', cursor: pageParam },
      }),
      providesTags: ['Appointments'],
    }),
    /** @returns {PaginatedAppointmentList} */
    getPastAppointments: build.infiniteQuery({
      ...PAGINATED,
      ...PERSISTED,
      query: ({ pageParam }) => ({
        url: '/appointments',
        params: { period: 'past', cursor: pageParam },
      }),
      providesTags: ['Appointments'],
    }),
    /** @returns {Appointment} */
    getAppointment: build.query({
      query: id => ({ url: `/appointments/${id}` }),
      providesTags: ['Appointments'],
    }),
    /** @returns {Appointment} */
    rescheduleAppointment: build.mutation({
      ...APPOINTMENT_CHANGE,
      query: ({ id, slotId, previousSlotId }) => ({
        url: `/appointments/${id}/reschedule`,
        method: 'POST',
        body: { slotId, previousSlotId },
      }),
    }),
    /** @returns {Appointment} */
    cancelAppointment: build.mutation({
      ...APPOINTMENT_CHANGE,
      query: ({ id, note }) => ({
        url: `/appointments/${id}/cancel`,
        method: 'POST',
        body: { note },
      }),
    }),
    /** @returns {Appointment} */
    endVisit: build.mutation({
      ...APPOINTMENT_CHANGE,
      query: ({ id, isHeldByPhone }) => ({
        url: `/appointments/${id}/end`,
        method: 'POST',
        body: { isHeldByPhone },
      }),
    }),
    /** @returns {Appointment} */
    markNoShow: build.mutation({
      ...APPOINTMENT_CHANGE,
      query: ({ id }) => ({
        url: `/appointments/${id}/no-show`,
        method: 'POST',
      }),
    }),
    /** @returns {Appointment} */
    setEarlierOpeningAlert: build.mutation({
      query: ({ id, isEnabled }) => ({
        url: `/appointments/${id}/earlier-opening`,
        method: 'PUT',
        body: { isEnabled },
      }),
      invalidatesTags: ['Appointments'],
      onQueryStarted: cacheAppointment,
    }),
  }),
});

export const {
  useCancelAppointmentMutation,
  useEndVisitMutation,
  useGetAppointmentQuery,
  useGetPastAppointmentsInfiniteQuery,
  useGetUpcomingAppointmentsInfiniteQuery,
  useMarkNoShowMutation,
  useRescheduleAppointmentMutation,
  useSetEarlierOpeningAlertMutation,
} = appointmentsApi;
