/** @import { DoseTime, MedicationDoses } from './schema' */
import { api } from './api';
import { PERSISTED } from './endpointOptions';

export const doseApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {MedicationDoses[]} */
    getDoseSchedule: build.query({
      ...PERSISTED,
      query: () => ({ url: '/dose-schedule' }),
      providesTags: ['Doses', 'Medications'],
    }),
    /** @returns {DoseTime} */
    addDoseTime: build.mutation({
      query: ({ medicationId, time }) => ({
        url: `/medications/${medicationId}/dose-times`,
        method: 'POST',
        body: { time },
      }),
      invalidatesTags: ['Doses'],
    }),
    /** @returns {DoseTime} */
    changeDoseTime: build.mutation({
      query: ({ id, time }) => ({
        url: `/dose-times/${id}`,
        method: 'PUT',
        body: { time },
      }),
      invalidatesTags: ['Doses'],
    }),
    removeDoseTime: build.mutation({
      query: id => ({ url: `/dose-times/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Doses'],
    }),
    setDoseTaken: build.mutation({
      query: ({ doseTimeId, date, isTaken }) => ({
        url: `/dose-times/${doseTimeId}/log`,
        method: 'PUT',
        body: { date, isTaken },
      }),
      onQueryStarted(dose, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          doseApi.util.updateQueryData(
            'getDoseSchedule',
            undefined,
            medications => updateCachedLogs(medications, dose),
          ),
        );
        queryFulfilled.catch(patch.undo);
      },
      invalidatesTags: ['Doses'],
    }),
  }),
});

function updateCachedLogs(medications, { doseTimeId, date, isTaken }) {
  const doseTime = medications
    .flatMap(medication => medication.doseTimes)
    .find(({ id }) => id === doseTimeId);
  doseTime.logs = doseTime.logs.filter(log => log.date !== date);
  if (isTaken) {
    doseTime.logs.push({ date, takenAt: new Date().toISOString() });
  }
}

export const {
  useAddDoseTimeMutation,
  useChangeDoseTimeMutation,
  useGetDoseScheduleQuery,
  useRemoveDoseTimeMutation,
  useSetDoseTakenMutation,
} = doseApi;
