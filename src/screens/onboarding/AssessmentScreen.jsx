import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useGetAssessmentQuery,
  useGetAssessmentQuestionsQuery,
} from '../../api/assessmentApi';
import { combineQueries } from '../../api/combineQueries';
import { Button } from '../../components/Button';
import { CrisisBanner } from '../../components/CrisisBanner';
import { Headline } from '../../components/Headline';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { StepCount } from '../../components/StepCount';
import { useAction } from '../../hooks/useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackOverride } from '../../hooks/useBackOverride';
import { AnswerChoices, getInstructionKey } from './AnswerChoices';
import { FormLoader } from './FormLoader';
import { useAssessmentDraft } from './useAssessmentDraft';
import { useIsLargeText } from '../../theme/useIsLargeText';

export function AssessmentScreen() {
  const { t } = useTranslation();
  const query = combineQueries(
    useGetAssessmentQuestionsQuery(),
    useGetAssessmentQuery(),
  );

  return (
    <FormLoader
      title={t('onboarding:assessment.title')}
      query={query}
      footer={<CrisisBanner />}
    >
      {([questions, assessment]) => (
        <AssessmentSteps
          questions={questions}
          savedAnswers={assessment.answers}
        />
      )}
    </FormLoader>
  );
}

function AssessmentSteps({ questions, savedAnswers }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  const draft = useAssessmentDraft({ questions, savedAnswers });
  const { question, stepIndex, isLastStep } = draft;
  // With large text, a pinned crisis banner would leave no room for the answers.
  const isLargeText = useIsLargeText();

  const [submit, isSubmitting] = useAction(async () => {
    await draft.submitAnswers();
    navigation.navigate('PatientDetails');
  });

  useBackOverride(stepIndex > 0, draft.showPreviousStep);
  useAnnouncement(question.title);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [stepIndex]);

  return (
    <Screen
      title={t('onboarding:assessment.title')}
      headerAction={<StepCount step={stepIndex + 1} total={questions.length} />}
      scrollRef={scrollRef}
      toolbar={
        <ProgressBar
          label={t('onboarding:assessment.progress')}
          progress={(stepIndex + 1) / questions.length}
        />
      }
      footer={
        <>
          {!isLargeText && <CrisisBanner />}
          <Button
            label={t('actions.continue')}
            isDisabled={draft.selectedIds.length === 0}
            isLoading={isSubmitting}
            requiresConnection={isLastStep}
            onPress={isLastStep ? submit : draft.showNextStep}
          />
        </>
      }
    >
      <Headline
        title={question.title}
        subtitle={`${t(getInstructionKey(question))} ${t('onboarding:assessment.autosave')}`}
      />
      <AnswerChoices
        question={question}
        selectedIds={draft.selectedIds}
        onChange={draft.selectOptions}
      />
      {isLargeText && <CrisisBanner />}
    </Screen>
  );
}
