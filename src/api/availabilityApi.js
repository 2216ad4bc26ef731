/** @import { TimeOff, WeeklyHours } from './schema' */
import { api } from './api';
import { PERSISTED } from './endpointOptions';

const availabilityApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {WeeklyHours} */
    getWeeklyHours: build.query({
      ...PERSISTED,
      query: () => ({ url: '/weekly-hours' }),
      providesTags: ['Availability'],
    }),
    /** @returns {WeeklyHours} */
    setWeeklyHours: build.mutation({
      query: ({ blocks }) => ({
        url: '/weekly-hours',
        method: 'PUT',
        body: { blocks },
      }),
      invalidatesTags: ['Availability', 'Slots'],
    }),
    /** @returns {TimeOff[]} */
    getTimeOff: build.query({
      ...PERSISTED,
      query: () => ({ url: '/time-off' }),
      providesTags: ['Availability', 'Appointments'],
    }),
    /** @returns {TimeOff} */
    addTimeOff: build.mutation({
      query: ({ start, end }) => ({
        url: '/time-off',
        method: 'POST',
        body: { start, end },
      }),
      invalidatesTags: ['Availability', 'Slots'],
    }),
    removeTimeOff: build.mutation({
      query: id => ({ url: `/time-off/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Availability', 'Slots'],
    }),
  }),
});

export const {
  useAddTimeOffMutation,
  useGetTimeOffQuery,
  useGetWeeklyHoursQuery,
  useRemoveTimeOffMutation,
  useSetWeeklyHoursMutation,
} = availabilityApi;
