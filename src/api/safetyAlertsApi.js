/** @import { SafetyAlert, SafetyAlertSummary } from './schema' */
import { api } from './api';
import { PERSISTED } from './endpointOptions';

export const safetyAlertsApi = api.injectEndpoints({
  endpoints: build => ({
    sendSelfHarmAnswer: build.mutation({
      query: body => ({ url: '/self-harm-answers', method: 'POST', body }),
    }),
    /** @returns {SafetyAlertSummary[]} */
    getOpenSafetyAlerts: build.query({
      ...PERSISTED,
      query: () => ({ url: '/safety-alerts' }),
      providesTags: ['SafetyAlerts', 'Patients'],
    }),
    /** @returns {SafetyAlert} */
    getSafetyAlert: build.query({
      query: id => ({ url: `/safety-alerts/${id}` }),
      providesTags: ['SafetyAlerts', 'CheckIns'],
    }),
    /** @returns {SafetyAlert} */
    acknowledgeSafetyAlert: build.mutation({
      query: ({ id, note }) => ({
        url: `/safety-alerts/${id}/acknowledge`,
        method: 'POST',
        body: { note },
      }),
      invalidatesTags: ['SafetyAlerts'],
    }),
  }),
});

export const {
  useAcknowledgeSafetyAlertMutation,
  useGetOpenSafetyAlertsQuery,
  useGetSafetyAlertQuery,
} = safetyAlertsApi;
