import { useTranslation } from 'react-i18next';

import { useGetPlanQuery } from '../../api/recordsApi';
import { EmptyState } from '../../components/EmptyState';
import { Hero } from '../../components/Hero';
import { IconText } from '../../components/IconText';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { AskButton } from './AskButton';
import { ClinicianTextCard } from './ClinicianTextCard';
import { DetailSkeleton } from './TextSkeleton';

export function PlanScreen() {
  const { t } = useTranslation();
  const planQuery = useGetPlanQuery();

  return (
    <Screen
      title={t('records:plan.title')}
      query={planQuery}
      footer={
        <AskButton
          label={t('records:plan.ask')}
          draft={t('records:plan.askDraft')}
        />
      }
      isFooterPlain
    >
      <QueryState query={planQuery} skeleton={<DetailSkeleton />}>
        {plan => <PlanDetail plan={plan} />}
      </QueryState>
    </Screen>
  );
}

function PlanDetail({ plan: { summary, goals, clinician, updatedAt } }) {
  const { t } = useTranslation();
  const { formatShortDate } = useTimeFormat();

  return (
    <>
      {goals.length > 0 && (
        <Hero>
          <Text role="heading" variant="overline" color="onGradient">
            {t('records:plan.goals')}
          </Text>
          {goals.map(goal => (
            <IconText
              key={goal}
              icon="flag-outline"
              variant="heading"
              color="onGradient"
            >
              {goal}
            </IconText>
          ))}
        </Hero>
      )}
      {summary ? (
        <ClinicianTextCard
          clinician={clinician}
          title={t('records:plan.from', { name: clinician.shortName })}
          subtitle={t('records:plan.updated', {
            date: formatShortDate(updatedAt),
          })}
        >
          {summary}
        </ClinicianTextCard>
      ) : (
        <EmptyState
          icon="map-outline"
          title={t('records:plan.emptyTitle')}
          message={t('records:plan.noSummary')}
        />
      )}
    </>
  );
}
