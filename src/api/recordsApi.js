/** @import { Document, LabResultDetail, PaginatedDocumentList, PaginatedLabResultList, PaginatedVisitSummaryList, Plan, UnreadRecordCounts, VisitSummary } from './schema' */
import { api } from './api';
import { PAGINATED, PERSISTED } from './endpointOptions';

export const recordsApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {Plan} */
    getPlan: build.query({
      ...PERSISTED,
      query: () => ({ url: '/plan' }),
      providesTags: ['Plan'],
    }),
    /** @returns {UnreadRecordCounts} */
    getUnreadRecordCounts: build.query({
      query: () => ({ url: '/records/unread-counts' }),
      providesTags: ['Notes', 'Labs', 'Documents'],
    }),
    /** @returns {PaginatedVisitSummaryList} */
    getVisitSummaries: build.infiniteQuery({
      ...PAGINATED,
      ...PERSISTED,
      query: ({ pageParam }) => ({
        url: '/visit-summaries',
        params: { cursor: pageParam },
      }),
      providesTags: ['Notes'],
    }),
    /** @returns {VisitSummary} */
    getVisitSummary: build.query({
      query: id => ({ url: `/visit-summaries/${id}` }),
      providesTags: ['Notes'],
    }),
    markVisitSummaryRead: build.mutation({
      query: id => ({ url: `/visit-summaries/${id}/read`, method: 'POST' }),
      invalidatesTags: ['Notes'],
    }),
    /** @returns {PaginatedLabResultList} */
    getLabResults: build.infiniteQuery({
      ...PAGINATED,
      ...PERSISTED,
      query: ({ pageParam }) => ({
        url: '/labs',
        params: { cursor: pageParam },
      }),
      providesTags: ['Labs'],
    }),
    /** @returns {LabResultDetail} */
    getLabResult: build.query({
      query: id => ({ url: `/labs/${id}` }),
      providesTags: ['Labs'],
    }),
    markLabResultRead: build.mutation({
      query: id => ({ url: `/labs/${id}/read`, method: 'POST' }),
      invalidatesTags: ['Labs'],
    }),
    /** @returns {PaginatedDocumentList} */
    getDocuments: build.infiniteQuery({
      ...PAGINATED,
      ...PERSISTED,
      query: ({ pageParam }) => ({
        url: '/documents',
        params: { cursor: pageParam },
      }),
      providesTags: ['Documents'],
    }),
    /** @returns {Document} */
    getDocument: build.query({
      query: id => ({ url: `/documents/${id}` }),
      providesTags: ['Documents'],
    }),
    markDocumentRead: build.mutation({
      query: id => ({ url: `/documents/${id}/read`, method: 'POST' }),
      invalidatesTags: ['Documents'],
    }),
  }),
});

export const {
  useGetDocumentQuery,
  useGetDocumentsInfiniteQuery,
  useGetLabResultQuery,
  useGetLabResultsInfiniteQuery,
  useGetPlanQuery,
  useGetUnreadRecordCountsQuery,
  useGetVisitSummariesInfiniteQuery,
  useGetVisitSummaryQuery,
  useMarkDocumentReadMutation,
  useMarkLabResultReadMutation,
  useMarkVisitSummaryReadMutation,
} = recordsApi;
