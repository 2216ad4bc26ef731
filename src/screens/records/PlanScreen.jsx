import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetMedicationsQuery } from '../../api/medicationsApi';
import { useGetPlanQuery } from '../../api/recordsApi';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Hero } from '../../components/Hero';
import { IconText } from '../../components/IconText';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { DetailSkeleton } from '../../components/TextSkeleton';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { formatMedicationTitle } from '../refills/medicationTitles';
import { AskButton } from './AskButton';
import { ClinicianTextCard } from './ClinicianTextCard';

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
      <PlanMedications />
      {summary ? <ProgressLink /> : null}
    </>
  );
}

function PlanMedications() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currentData: medications = [] } = useGetMedicationsQuery();
  const activeMedications = medications.filter(({ stoppedAt }) => !stoppedAt);

  if (activeMedications.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('records:plan.medications')} />
      <ListCard>
        {activeMedications.map(({ id, name, dose, sig }) => (
          <ListRow
            key={id}
            icon="pill"
            title={formatMedicationTitle({ name, dose })}
            subtitle={sig}
            onPress={() => navigation.navigate('MedicationInfo', { id })}
          />
        ))}
      </ListCard>
    </>
  );
}

function ProgressLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card onPress={() => navigation.popTo('Tabs', { screen: 'CheckIn' })}>
      <ListRow
        icon="chart-line"
        tone="info"
        title={t('records:plan.progress')}
        subtitle={t('records:plan.progressHint')}
        hasChevron
      />
    </Card>
  );
}
