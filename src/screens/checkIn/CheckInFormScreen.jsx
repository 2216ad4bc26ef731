import { useTranslation } from 'react-i18next';

import { useGetQuestionnairesQuery } from '../../api/checkInApi';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { sizes } from '../../theme/tokens';
import { CheckInForm } from './CheckInForm';
import { buildQuestionnaireForm, buildWeeklyForm } from './formDefinitions';
import { ANSWER_VALUES } from './weeklyTopics';

const NOT_FOUND_ERROR = { status: 404 };

export function CheckInFormScreen({ route }) {
  const { t } = useTranslation();
  const { kind } = route.params;

  return kind === 'weekly' ? (
    <CheckInForm definition={buildWeeklyForm(t)} />
  ) : (
    <QuestionnaireForm key={kind} instrument={kind} />
  );
}

function QuestionnaireForm({ instrument }) {
  const { t } = useTranslation();
  const {
    data: questionnaires,
    error,
    isFetching,
    refetch,
  } = useGetQuestionnairesQuery();
  const questionnaire = questionnaires?.find(
    candidate => candidate.instrument === instrument,
  );

  if (questionnaire) {
    return (
      <CheckInForm definition={buildQuestionnaireForm(questionnaire, t)} />
    );
  }
  return (
    <Screen title={t(`checkIn:kinds.${instrument}.title`)}>
      {isFetching ? (
        <Skeleton>
          <SkeletonBlock width="60%" />
          <SkeletonBlock width="90%" height={28} />
          {ANSWER_VALUES.map(value => (
            <SkeletonBlock key={value} height={sizes.button} />
          ))}
        </Skeleton>
      ) : (
        <ErrorState error={error ?? NOT_FOUND_ERROR} onRetry={refetch} />
      )}
    </Screen>
  );
}
