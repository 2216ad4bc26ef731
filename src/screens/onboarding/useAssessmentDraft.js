import {
  useSaveAssessmentAnswersMutation,
  useSubmitAssessmentMutation,
} from '../../api/assessmentApi';
import { useLocalValue } from '../../hooks/useLocalValue';

/**
 * Returns the current step and its actions. Every tap is saved on the phone. Each step also
 * sends all answers so far without waiting, so the next step repairs a request that failed.
 */
export function useAssessmentDraft({ questions, savedAnswers }) {
  const [draft, setDraft] = useLocalValue('assessmentDraft');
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
