/** @import { Insurance, Onboarding, PaginatedPatientSummaryList, Payer, Profile } from './schema' */
import { api } from './api';
import { PAGINATED, PERSISTED } from './endpointOptions';

// The profile and the insurance answer 204 until they are first saved.
const convertEmptyBodyToNull = body => body || null;

/** Uploads `file`, or removes the stored photo if `file` is null. */
function buildCardRequest(url, file) {
  if (file === null) {
    return { url, method: 'DELETE' };
  }
  const body = new FormData();
  body.append('file', file);
  return { url, method: 'PUT', body };
}

const patientsApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {Onboarding} */
    getOnboarding: build.query({
      ...PERSISTED,
      query: () => ({ url: '/onboarding' }),
      providesTags: ['Profile', 'Insurance', 'Appointments'],
    }),
    /** @returns {Profile | null} */
    getProfile: build.query({
      ...PERSISTED,
      query: () => ({ url: '/profile' }),
      transformResponse: convertEmptyBodyToNull,
      providesTags: ['Profile'],
    }),
    /** @returns {Profile} */
    saveProfile: build.mutation({
      query: body => ({ url: '/profile', method: 'PUT', body }),
      invalidatesTags: ['Profile', 'Matches'],
    }),
    /** @returns {Payer[]} */
    getPayers: build.query({
      ...PERSISTED,
      query: () => ({ url: '/payers' }),
      providesTags: ['Practice'],
    }),
    /** @returns {Insurance | null} */
    getInsurance: build.query({
      ...PERSISTED,
      query: () => ({ url: '/insurance' }),
      transformResponse: convertEmptyBodyToNull,
      providesTags: ['Insurance'],
    }),
    /** @returns {Insurance} */
    saveInsurance: build.mutation({
      query: body => ({ url: '/insurance', method: 'PUT', body }),
      invalidatesTags: ['Insurance', 'Matches'],
    }),
    /** @returns {Insurance} */
    saveCardFront: build.mutation({
      query: ({ file }) => buildCardRequest('/insurance/card-front', file),
      invalidatesTags: ['Insurance'],
    }),
    /** @returns {Insurance} */
    saveCardBack: build.mutation({
      query: ({ file }) => buildCardRequest('/insurance/card-back', file),
      invalidatesTags: ['Insurance'],
    }),
    /** @returns {PaginatedPatientSummaryList} */
    getPatients: build.infiniteQuery({
      ...PAGINATED,
      query: ({ queryArg: search, pageParam }) => ({
        url: '/patients',
        params: { search, cursor: pageParam },
      }),
      providesTags: ['Patients'],
    }),
  }),
});

export const {
  useGetInsuranceQuery,
  useGetOnboardingQuery,
  useGetPatientsInfiniteQuery,
  useGetPayersQuery,
  useGetProfileQuery,
  useSaveCardBackMutation,
  useSaveCardFrontMutation,
  useSaveInsuranceMutation,
  useSaveProfileMutation,
} = patientsApi;
