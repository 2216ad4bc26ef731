/** @import { Practice } from './schema' */
import { api } from './api';
import { PERSISTED } from './endpointOptions';

export const practiceApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {Practice} */
    getPractice: build.query({
      ...PERSISTED,
      query: () => ({ url: '/practice', isPublic: true }),
      providesTags: ['Practice'],
    }),
  }),
});

export const { useGetPracticeQuery } = practiceApi;
