/** @import { ClinicianDetail, MatchList } from './schema' */
import { api } from './api';

const matchesApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {MatchList} */
    getMatches: build.query({
      query: () => ({ url: '/matches' }),
      providesTags: ['Matches'],
    }),
    /** @returns {ClinicianDetail} */
    getClinician: build.query({
      query: clinicianId => ({ url: `/clinicians/${clinicianId}` }),
      providesTags: ['Matches', 'Appointments'],
    }),
  }),
});

export const { useGetClinicianQuery, useGetMatchesQuery } = matchesApi;
