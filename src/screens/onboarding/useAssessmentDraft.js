import { useDispatch, useSelector } from 'react-redux';

import {
  useSaveAssessmentAnswersMutation,
  useSubmitAssessmentMutation,
} from '../../api/assessmentApi';
import {
  localValueChanged,
  selectLocalValue,
} from '../../store/localValuesSlice';

const DRAFT_NAME = 'assessmentDraft';

/**
 * Returns the current step and its actions. Every tap is saved on the phone. Each step also
 * sends all answers so far without waiting, so the next step repairs a request that failed.
 */
export function useAssessmentDraft({ questions, savedAnswers }) {
  const dispatch = useDispatch();
  const draft = useSelector(state => selectLocalValue(state, DRAFT_NAME));
  const [saveAnswers] = useSaveAssessmentAnswersMutation();
  const [submitAssessment] = useSubmitAssessmentMutation();

  const answers = { ...savedAnswers, ...draft?.answers };
  const lastIndex = questions.length - 1;
  const unansweredIndex = questions.findIndex(({ id }) => !answers[id]?.length);
  const maxIndex = unansweredIndex === -1 ? lastIndex : unansweredIndex;
  const stepIndex = Math.min(draft?.stepIndex ?? maxIndex, maxIndex);
  const question = questions[stepIndex];
  const nonEmptyAnswers = Object.fromEntries(
    Object.entries(answers).filter(([, optionIds]) => optionIds.length > 0),
  );

  const setDraft = value =>
    dispatch(localValueChanged({ name: DRAFT_NAME, value }));

  return {
    question,
    stepIndex,
    isLastStep: stepIndex === lastIndex,
    selectedIds: answers[question.id] ?? [],
    selectOptions: optionIds =>
      setDraft({
        stepIndex,
        answers: { ...answers, [question.id]: optionIds },
      }),
    showPreviousStep: () => setDraft({ answers, stepIndex: stepIndex - 1 }),
    showNextStep() {
      setDraft({ answers, stepIndex: stepIndex + 1 });
      saveAnswers(nonEmptyAnswers);
    },
    async submitAnswers() {
      await submitAssessment(nonEmptyAnswers).unwrap();
      setDraft(undefined);
    },
  };
}
