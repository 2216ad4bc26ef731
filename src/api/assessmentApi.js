/** @import { Assessment, AssessmentQuestion } from './schema' */
import { api } from './api';
import { dispatchOnSuccess, PERSISTED } from './endpointOptions';

/** Caches a mutation's response at once, so that no screen shows older answers before a refetch. */
const cacheAssessment = dispatchOnSuccess(assessment =>
  api.util.updateQueryData('getAssessment', undefined, () => assessment),
);

const assessmentApi = api.injectEndpoints({
  endpoints: build => ({
    /** @returns {AssessmentQuestion[]} */
    getAssessmentQuestions: build.query({
      ...PERSISTED,
      query: () => ({ url: '/assessment/questions' }),
      // The text is in the account's language.
      providesTags: ['Account'],
    }),
    /** @returns {Assessment} */
    getAssessment: build.query({
      ...PERSISTED,
      query: () => ({ url: '/assessment' }),
      providesTags: ['Profile'],
    }),
    /** @returns {Assessment} */
    saveAssessmentAnswers: build.mutation({
      query: answers => ({
        url: '/assessment',
        method: 'PATCH',
        body: { answers },
      }),
      onQueryStarted: cacheAssessment,
      invalidatesTags: assessment =>
        assessment?.status === 'submitted' ? ['Profile', 'Matches'] : [],
    }),
    /** @returns {Assessment} */
    submitAssessment: build.mutation({
      query: answers => ({
        url: '/assessment/submit',
        method: 'POST',
        body: { answers },
      }),
      onQueryStarted: cacheAssessment,
      invalidatesTags: ['Profile', 'Matches'],
    }),
  }),
});

export const {
  useGetAssessmentQuery,
  useGetAssessmentQuestionsQuery,
  useSaveAssessmentAnswersMutation,
  useSubmitAssessmentMutation,
} = assessmentApi;
