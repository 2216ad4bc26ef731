/** @import { CheckIn, CheckInStatus, Mood, PaginatedCheckInList, Progress, Questionnaire, Trends } from './schema' */
import { api } from './api';
import { PAGINATED, PERSISTED } from './endpointOptions';

export const checkInApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {CheckInStatus} */
    getCheckInStatus: build.query({
      ...PERSISTED,
      query: () => ({ url: '/check-ins/status' }),
      providesTags: ['CheckIns', 'Appointments'],
    }),
    /** @returns {Questionnaire[]} */
    getQuestionnaires: build.query({
      ...PERSISTED,
      query: () => ({ url: '/questionnaires' }),
      providesTags: ['Account'],
    }),
    /** @returns {Trends} */
    getTrends: build.query({
      ...PERSISTED,
      query: () => ({ url: '/trends' }),
      providesTags: ['CheckIns', 'Medications'],
    }),
    /** @returns {Progress} */
    getPatientProgress: build.query({
      query: patientId => ({ url: `/patients/${patientId}/progress` }),
      providesTags: ['CheckIns', 'Doses', 'Medications'],
    }),
    /** @returns {PaginatedCheckInList} */
    getPatientCheckIns: build.infiniteQuery({
      ...PAGINATED,
      query: ({ queryArg: patientId, pageParam }) => ({
        url: `/patients/${patientId}/check-ins`,
        params: { cursor: pageParam },
      }),
      providesTags: ['CheckIns'],
    }),
    /** @returns {Mood} */
    recordMood: build.mutation({
      query: ({ mood }) => ({ url: '/mood', method: 'PUT', body: { mood } }),
      onQueryStarted({ mood, date }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          checkInApi.util.updateQueryData(
            'getCheckInStatus',
            undefined,
            status => ({ ...status, mood, date }),
          ),
        );
        queryFulfilled.catch(patch.undo);
      },
      invalidatesTags: ['CheckIns'],
    }),
    /** @returns {CheckIn} */
    submitCheckIn: build.mutation({
      query: body => ({ url: '/check-ins', method: 'POST', body }),
      invalidatesTags: ['CheckIns'],
    }),
  }),
});

export const {
  useGetCheckInStatusQuery,
  useGetPatientCheckInsInfiniteQuery,
  useGetPatientProgressQuery,
  useGetQuestionnairesQuery,
  useGetTrendsQuery,
  useRecordMoodMutation,
  useSubmitCheckInMutation,
} = checkInApi;
