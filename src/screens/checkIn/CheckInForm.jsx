import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubmitCheckInMutation } from '../../api/checkInApi';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ErrorBanner } from '../../components/ErrorBanner';
import { IconText } from '../../components/IconText';
import { PinnedArea } from '../../components/PinnedArea';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { StepCount } from '../../components/StepCount';
import { useAction } from '../../hooks/useAction';
import { getErrorMessage } from '../../i18n/errorMessages';
import { CheckInResult } from './CheckInResult';
import { CrisisHelpSheet } from './CrisisHelpSheet';
import { Question } from './Question';
import { SafetyNotice } from './SafetyNotice';
import { useCheckInDraft } from './useCheckInDraft';

/** Asks the questions of `definition` one at a time, and then shows the result. */
export function CheckInForm({
  definition: { kind, questions, footnote, copyright },
}) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const [submitCheckIn, submission] = useSubmitCheckInMutation();
  const { draft, selectAnswer, showQuestion, deleteDraft } =
    useCheckInDraft(kind);
  const { attemptId, index, answers, hasSelfHarmAnswer } = draft;
  const question = questions[index];
  const isLastQuestion = index === questions.length - 1;

  const [submit, isSubmitting] = useAction(async () => {
    const { error } = await submitCheckIn({ attemptId, kind, answers });
    if (!error) {
      deleteDraft();
    }
  });

  function answerQuestion(answer) {
    const isSelfHarmAnswer = question.isAboutSelfHarm && answer > 0;
    selectAnswer(answer, { isSelfHarmAnswer });
    setIsHelpVisible(isSelfHarmAnswer);
  }

  function closeHelp() {
    setIsHelpVisible(false);
    scrollRef.current.scrollToEnd();
  }

  function openQuestion(nextIndex) {
    showQuestion(nextIndex);
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }

  if (submission.isSuccess) {
    return (
      <CheckInResult
        checkIn={submission.data}
        hasSelfHarmAnswer={hasSelfHarmAnswer}
        copyright={copyright}
      />
    );
  }
  return (
    <Screen
      title={t(`checkIn:kinds.${kind}.title`)}
      headerAction={<StepCount step={index + 1} total={questions.length} />}
      toolbar={
        <ProgressBar
          progress={(index + 1) / questions.length}
          label={t('checkIn:form.progress')}
        />
      }
      scrollRef={scrollRef}
      footer={
        <PinnedArea>
          <ErrorBanner
            message={submission.isError && getErrorMessage(submission.error)}
          />
          <ButtonRow>
            {index > 0 && (
              <Button
                label={t('checkIn:form.previous')}
                variant="tonal"
                isDisabled={isSubmitting}
                onPress={() => openQuestion(index - 1)}
              />
            )}
            <Button
              label={
                isLastQuestion
                  ? t('checkIn:form.finish')
                  : t('actions.continue')
              }
              isDisabled={answers[index] === undefined}
              isLoading={isSubmitting}
              requiresConnection={isLastQuestion}
              onPress={isLastQuestion ? submit : () => openQuestion(index + 1)}
            />
          </ButtonRow>
        </PinnedArea>
      }
    >
      <Question
        question={question}
        answer={answers[index]}
        onSelect={answerQuestion}
      />
      {hasSelfHarmAnswer ? (
        <SafetyNotice />
      ) : (
        <IconText icon="information-outline">
          {question.isAboutSelfHarm
            ? t('checkIn:safety.sentOnSelection', {
                answer: question.options[0],
              })
            : footnote}
        </IconText>
      )}
      <CrisisHelpSheet isVisible={isHelpVisible} onClose={closeHelp} />
    </Screen>
  );
}
