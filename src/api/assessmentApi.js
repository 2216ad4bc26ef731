/** @import { Assessment, AssessmentQuestion } from './schema' */
import { api } from './api';
import { PERSISTED } from './endpointOptions';

export const assessmentApi = api.injectEndpoints({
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
