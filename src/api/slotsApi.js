/** @import { Appointment, Slot, SlotHold } from './schema' */
import { api } from './api';

const slotsApi = api.injectEndpoints({
  endpoints: build => ({
    /**
     * A patient passes `clinicianId`; a clinician passes `patientId` to get their own slots.
     * @returns {Slot[]}
     */
    getSlots: build.query({
      query: ({ clinicianId, patientId, startDate }) => ({
        url: patientId
          ? `/patients/${patientId}/slots`
          : `/clinicians/${clinicianId}/slots`,
        params: { startDate },
      }),
      providesTags: ['Slots'],
    }),
    /** @returns {SlotHold} */
    holdSlot: build.mutation({
      query: ({ slotId }) => ({ url: `/slots/${slotId}/hold`, method: 'POST' }),
      invalidatesTags: (_, error) => (error ? ['Slots', 'Matches'] : []),
    }),
    /** @returns {Appointment} */
    bookAppointment: build.mutation({
      query: ({ slotId }) => ({
        url: '/appointments',
        method: 'POST',
        body: { slotId },
      }),
      invalidatesTags: ['Appointments', 'Slots', 'Profile', 'Matches'],
    }),
    /** @returns {Appointment} */
    bookPatientAppointment: build.mutation({
      query: ({ patientId, slotId }) => ({
        url: `/patients/${patientId}/appointments`,
        method: 'POST',
        body: { slotId },
      }),
      invalidatesTags: ['Appointments', 'Slots'],
    }),
  }),
});

export const {
  useBookAppointmentMutation,
  useBookPatientAppointmentMutation,
  useGetSlotsQuery,
  useHoldSlotMutation,
} = slotsApi;

/** A slot that has left the clinician's hours is deleted, so it is not found. */
export function isSlotTakenError(error) {
  return error.code === 'slot_taken' || error.status === 404;
}
