/** @import { Formulary, Medication, MedicationChart } from './schema' */
import { api } from './api';
import { PERSISTED } from './endpointOptions';

// A write to a medication can create or deny one of its refill requests.
const WRITE_TAGS = ['Medications', 'Refills'];

export const medicationsApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {Medication[]} */
    getMedications: build.query({
      ...PERSISTED,
      query: () => ({ url: '/medications' }),
      providesTags: ['Medications'],
    }),
    /** @returns {Medication} */
    getMedication: build.query({
      query: id => ({ url: `/medications/${id}` }),
      providesTags: ['Medications'],
    }),
    /** @returns {Formulary} */
    getFormulary: build.query({ query: () => ({ url: '/formulary' }) }),
    /** @returns {MedicationChart} */
    getMedicationChart: build.query({
      query: patientId => ({ url: `/patients/${patientId}/medications` }),
      providesTags: ['Medications', 'Patients', 'Pharmacies'],
    }),
    /** @returns {Medication} */
    startMedication: build.mutation({
      query: ({ patientId, ...body }) => ({
        url: `/patients/${patientId}/medications`,
        method: 'POST',
        body,
      }),
      invalidatesTags: WRITE_TAGS,
    }),
    /** @returns {Medication} */
    changeMedication: build.mutation({
      query: ({ id, ...body }) => ({
        url: `/medications/${id}/change`,
        method: 'POST',
        body,
      }),
      invalidatesTags: WRITE_TAGS,
    }),
    /** @returns {Medication} */
    renewMedication: build.mutation({
      query: ({ id, ...body }) => ({
        url: `/medications/${id}/renew`,
        method: 'POST',
        body,
      }),
      invalidatesTags: WRITE_TAGS,
    }),
    /** @returns {Medication} */
    stopMedication: build.mutation({
      query: ({ id, ...body }) => ({
        url: `/medications/${id}/stop`,
        method: 'POST',
        body,
      }),
      invalidatesTags: WRITE_TAGS,
    }),
  }),
});

export const {
  useChangeMedicationMutation,
  useGetFormularyQuery,
  useGetMedicationChartQuery,
  useGetMedicationQuery,
  useGetMedicationsQuery,
  useRenewMedicationMutation,
  useStartMedicationMutation,
  useStopMedicationMutation,
} = medicationsApi;
