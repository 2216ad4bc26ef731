/** @import { Home } from './schema' */
import { api } from './api';
import { PERSISTED } from './endpointOptions';

export const homeApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {Home} */
    getHome: build.query({
      ...PERSISTED,
      query: () => ({ url: '/home' }),
      providesTags: [
        'Appointments',
        'CheckIns',
        'Documents',
        'Insurance',
        'Labs',
        'Pharmacies',
        'Plan',
        'Profile',
        'Refills',
      ],
    }),
  }),
});

export const { useGetHomeQuery } = homeApi;
