import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useGetAssessmentQuery,
  useGetAssessmentQuestionsQuery,
} from '../../api/assessmentApi';
import { combineQueries } from '../../api/combineQueries';
import {
  useGetInsuranceQuery,
  useGetProfileQuery,
} from '../../api/patientsApi';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { getStateName } from '../../utils/usStates';
import { AnswerSheet } from './AnswerSheet';

export function PreferencesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = combineQueries(
    useGetProfileQuery(),
    useGetInsuranceQuery(),
    useGetAssessmentQuestionsQuery(),
    useGetAssessmentQuery(),
  );
  const notAnswered = t('onboarding:preferences.notAnswered');

  return (
    <Screen
      title={t('onboarding:preferences.title')}
      query={query}
      footer={
        query.currentData && (
          <Button label={t('actions.done')} onPress={navigation.goBack} />
        )
      }
    >
      <QueryState query={query}>
        {([profile, insurance, questions, assessment]) => (
          <>
            <SectionHeader title={t('onboarding:preferences.coverage')} />
            <ListCard>
              <ListRow
                icon="map-marker-outline"
                title={t('onboarding:details.state')}
                subtitle={profile ? getStateName(profile.state) : notAnswered}
                onPress={() =>
                  navigation.navigate('PatientDetails', { isEditing: true })
                }
              />
              <ListRow
                icon="shield-check-outline"
                title={t('onboarding:insurance.title')}
                subtitle={insurance?.payerName ?? notAnswered}
                onPress={() =>
                  navigation.navigate('Insurance', { isEditing: true })
                }
              />
            </ListCard>
            <SectionHeader title={t('onboarding:preferences.answers')} />
            <AnswerList questions={questions} answers={assessment.answers} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function AnswerList({ questions, answers }) {
  const { t } = useTranslation();
  const [editedQuestion, setEditedQuestion] = useState(null);

  function describeAnswer({ id, options }) {
    const selectedOptions = options.filter(option =>
      answers[id]?.includes(option.id),
    );
    return (
      selectedOptions.map(option => option.text).join(' · ') ||
      t('onboarding:preferences.notAnswered')
    );
  }

  return (
    <>
      <ListCard>
        {questions.map(question => (
          <ListRow
            key={question.id}
            title={question.topic}
            subtitle={describeAnswer(question)}
            onPress={() => setEditedQuestion(question)}
          />
        ))}
      </ListCard>
      {editedQuestion && (
        <AnswerSheet
          question={editedQuestion}
          savedIds={answers[editedQuestion.id] ?? []}
          onClose={() => setEditedQuestion(null)}
        />
      )}
    </>
  );
}
