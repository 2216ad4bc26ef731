/** @import { Allergies, Chart, ChartDocument, ChartLabResult, EducationMaterial, PaginatedChartDocumentList, PaginatedChartLabResultList, Plan } from './schema' */
import { api } from './api';
import { PAGINATED } from './endpointOptions';

const chartApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {Chart} */
    getChart: build.query({
      query: patientId => ({ url: `/patients/${patientId}/chart` }),
      providesTags: [
        'Patients',
        'Plan',
        'Notes',
        'Medications',
        'Appointments',
      ],
    }),
    /** @returns {Plan} */
    savePlan: build.mutation({
      query: ({ patientId, ...body }) => ({
        url: `/patients/${patientId}/plan`,
        method: 'PUT',
        body,
      }),
      invalidatesTags: ['Plan'],
    }),
    /** @returns {Allergies} */
    saveAllergies: build.mutation({
      query: ({ patientId, ...body }) => ({
        url: `/patients/${patientId}/allergies`,
        method: 'PUT',
        body,
      }),
      invalidatesTags: ['Patients', 'Medications', 'Refills'],
    }),
    /** @returns {PaginatedChartLabResultList} */
    getChartLabResults: build.infiniteQuery({
      ...PAGINATED,
      query: ({ queryArg: patientId, pageParam }) => ({
        url: `/patients/${patientId}/labs`,
        params: { cursor: pageParam },
      }),
      providesTags: ['Labs'],
    }),
    /** @returns {ChartLabResult} */
    postLabResult: build.mutation({
      query: ({ patientId, ...body }) => ({
        url: `/patients/${patientId}/labs`,
        method: 'POST',
        body,
      }),
      invalidatesTags: ['Labs'],
    }),
    /** @returns {ChartLabResult} */
    retractLabResult: build.mutation({
      query: ({ id, ...body }) => ({
        url: `/labs/${id}/retract`,
        method: 'POST',
        body,
      }),
      invalidatesTags: ['Labs'],
    }),
    /** @returns {PaginatedChartDocumentList} */
    getChartDocuments: build.infiniteQuery({
      ...PAGINATED,
      query: ({ queryArg: patientId, pageParam }) => ({
        url: `/patients/${patientId}/documents`,
        params: { cursor: pageParam },
      }),
      providesTags: ['Documents'],
    }),
    /** @returns {ChartDocument} */
    uploadDocument: build.mutation({
      query({ patientId, title, kind, file }) {
        const body = new FormData();
        body.append('title', title);
        body.append('kind', kind);
        body.append('file', file);
        return {
          url: `/patients/${patientId}/documents`,
          method: 'POST',
          body,
        };
      },
      invalidatesTags: ['Documents'],
    }),
    /** @returns {ChartDocument} */
    retractDocument: build.mutation({
      query: ({ id, ...body }) => ({
        url: `/documents/${id}/retract`,
        method: 'POST',
        body,
      }),
      invalidatesTags: ['Documents'],
    }),
    /** @returns {EducationMaterial[]} */
    getEducationMaterials: build.query({
      query: patientId => ({ url: `/patients/${patientId}/education` }),
      providesTags: ['Documents'],
    }),
    /** @returns {ChartDocument} */
    shareEducationMaterial: build.mutation({
      query: ({ patientId, ...body }) => ({
        url: `/patients/${patientId}/education`,
        method: 'POST',
        body,
      }),
      invalidatesTags: ['Documents'],
    }),
  }),
});

export const {
  useGetChartDocumentsInfiniteQuery,
  useGetChartLabResultsInfiniteQuery,
  useGetChartQuery,
  useGetEducationMaterialsQuery,
  usePostLabResultMutation,
  useRetractDocumentMutation,
  useRetractLabResultMutation,
  useSaveAllergiesMutation,
  useSavePlanMutation,
  useShareEducationMaterialMutation,
  useUploadDocumentMutation,
} = chartApi;
