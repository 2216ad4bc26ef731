import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveAssessmentAnswersMutation } from '../../api/assessmentApi';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import { useToast } from '../../hooks/useToast';
import { getErrorMessage } from '../../i18n/errorMessages';
import { AnswerChoices, getInstructionKey } from './AnswerChoices';

/** Changes the answer to one assessment `question`. Mount it to show it. */
export function AnswerSheet({ question, savedIds, onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [saveAnswers] = useSaveAssessmentAnswersMutation();
  const [selectedIds, setSelectedIds] = useState(savedIds);
  const [errorMessage, setErrorMessage] = useState(null);

  const [saveAnswer, isSaving] = useAction(
    async () => {
      await saveAnswers({ [question.id]: selectedIds }).unwrap();
      onClose();
      showToast(t('onboarding:saved'));
    },
    error => setErrorMessage(getErrorMessage(error)),
  );

  return (
    <Sheet
      isVisible
      title={question.title}
      message={t(getInstructionKey(question))}
      footer={
        <>
          {' '}
          <OfflineBanner />
          <ErrorBanner message={errorMessage} />
          <Button
            label={t('actions.save')}
            requiresConnection
            isDisabled={selectedIds.length === 0}
            isLoading={isSaving}
            onPress={saveAnswer}
          />
        </>
      }
      onClose={onClose}
    >
      <AnswerChoices
        question={question}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
      />
    </Sheet>
  );
}
