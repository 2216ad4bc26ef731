/** @import { PaginatedRefillDetailList, PaginatedRefillRequestList, PendingRefill, RefillDetail, RefillRequest } from './schema' */
import { api } from './api';
import { PAGINATED, PERSISTED } from './endpointOptions';

export const refillsApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {PaginatedRefillRequestList} */
    getRefills: build.infiniteQuery({
      ...PAGINATED,
      ...PERSISTED,
      query: ({ pageParam }) => ({
        url: '/refills',
        params: { cursor: pageParam },
      }),
      providesTags: ['Refills'],
    }),
    /** @returns {RefillDetail} */
    getRefill: build.query({
      query: id => ({ url: `/refills/${id}` }),
      providesTags: ['Refills'],
    }),
    /** @returns {PendingRefill[]} */
    getPendingRefills: build.query({
      query: () => ({ url: '/refills/pending' }),
      providesTags: ['Patients', 'Refills'],
    }),
    /** @returns {PaginatedRefillDetailList} */
    getDecidedRefills: build.infiniteQuery({
      ...PAGINATED,
      query: ({ pageParam }) => ({
        url: '/refills/decided',
        params: { cursor: pageParam },
      }),
      providesTags: ['Refills'],
    }),
    /** @returns {RefillRequest} */
    requestRefill: build.mutation({
      query: body => ({ url: '/refills', method: 'POST', body }),
      invalidatesTags: ['Medications', 'Refills'],
    }),
    /** @returns {RefillRequest} */
    decideRefill: build.mutation({
      query: ({ id, ...body }) => ({
        url: `/refills/${id}`,
        method: 'PATCH',
        body,
      }),
      invalidatesTags: ['Medications', 'Refills'],
    }),
  }),
});

export const {
  useDecideRefillMutation,
  useGetDecidedRefillsInfiniteQuery,
  useGetPendingRefillsQuery,
  useGetRefillQuery,
  useGetRefillsInfiniteQuery,
  useRequestRefillMutation,
} = refillsApi;
