/** @import { ScheduleEntry, ScheduleSummary } from './schema' */
import { api } from './api';
import { PERSISTED } from './endpointOptions';

const UNUSED_WEEK_LIFETIME_SECONDS = 600;

export const scheduleApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {ScheduleEntry[]} */
    getSchedule: build.query({
      ...PERSISTED,
      // Each week is its own cache entry, so unused ones must expire.
      keepUnusedDataFor: UNUSED_WEEK_LIFETIME_SECONDS,
      query: startDate => ({ url: '/schedule', params: { startDate } }),
      providesTags: ['Appointments', 'Notes', 'Account'],
    }),
    /** @returns {ScheduleSummary} */
    getScheduleSummary: build.query({
      ...PERSISTED,
      query: () => ({ url: '/schedule/summary' }),
      providesTags: [
        'Appointments',
        'Availability',
        'Notes',
        'Refills',
        'SafetyAlerts',
      ],
    }),
  }),
});

export const { useGetScheduleQuery, useGetScheduleSummaryQuery } = scheduleApi;
