/** @import { Pharmacy } from './schema' */
import { api } from './api';
import { PERSISTED } from './endpointOptions';

export const pharmaciesApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {Pharmacy[]} */
    getPharmacies: build.query({
      ...PERSISTED,
      query: () => ({ url: '/pharmacies' }),
      providesTags: ['Pharmacies'],
    }),
    /** @returns {Pharmacy} */
    addPharmacy: build.mutation({
      query: body => ({ url: '/pharmacies', method: 'POST', body }),
      invalidatesTags: ['Pharmacies'],
    }),
    /** @returns {Pharmacy} */
    updatePharmacy: build.mutation({
      query: ({ id, ...body }) => ({
        url: `/pharmacies/${id}`,
        method: 'PATCH',
        body,
      }),
      invalidatesTags: ['Pharmacies'],
    }),
    removePharmacy: build.mutation({
      query: id => ({ url: `/pharmacies/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Pharmacies'],
    }),
  }),
});

export const {
  useAddPharmacyMutation,
  useGetPharmaciesQuery,
  useRemovePharmacyMutation,
  useUpdatePharmacyMutation,
} = pharmaciesApi;
