/** @import { HealthHistory } from './schema' */
import { api } from './api';

const healthHistoryApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {HealthHistory} */
    getHealthHistory: build.query({
      query: () => ({ url: '/health-history' }),
      providesTags: ['Profile'],
    }),
    /** @returns {HealthHistory} */
    saveHealthHistory: build.mutation({
      query: body => ({ url: '/health-history', method: 'PUT', body }),
      invalidatesTags: ['Profile'],
    }),
  }),
});

export const { useGetHealthHistoryQuery, useSaveHealthHistoryMutation } =
  healthHistoryApi;
