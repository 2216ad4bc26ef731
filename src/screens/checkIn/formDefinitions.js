import { ANSWER_VALUES, WEEKLY_TOPICS } from './weeklyTopics';

/** The wording is in the app's catalog, so this form opens with no connection or cache. */
export function buildWeeklyForm(t) {
  return {
    kind: 'weekly',
    footnote: t('checkIn:weekly.footnote'),
    questions: WEEKLY_TOPICS.map(topic => ({
      instructions: t('checkIn:weekly.instructions'),
      text: t(`checkIn:weekly.${topic}.question`),
      options: ANSWER_VALUES.map(value =>
        t(`checkIn:weekly.${topic}.${value}`),
      ),
      isAboutGoals: topic === 'goals',
      isAboutSelfHarm: topic === 'selfHarm',
    })),
  };
}

export function buildQuestionnaireForm(
  { instrument, instructions, items, selfHarmIndex, copyright },
  t,
) {
  return {
    kind: instrument,
    footnote: t('checkIn:questionnaire.footnote', {
      name: t(`checkIn:kinds.${instrument}.name`),
    }),
    copyright,
    questions: items.map(({ text, options }, index) => ({
      instructions: instructions || t('checkIn:questionnaire.instructions'),
      text,
      options,
      isAboutSelfHarm: index === selfHarmIndex,
    })),
  };
}
