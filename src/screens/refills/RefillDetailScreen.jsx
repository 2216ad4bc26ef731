import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { refillsApi, useGetRefillQuery } from '../../api/refillsApi';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ContactCareTeamButton } from '../../components/ContactCareTeamButton';
import { Headline } from '../../components/Headline';
import { QueryState } from '../../components/QueryState';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { useListFallback } from '../../hooks/useListFallback';
import { BookVisitButton } from './BookVisitButton';
import { formatRefillTitle } from './medicationTitles';
import { RefillFacts } from './RefillFacts';
import { RefillProgress } from './RefillProgress';
import { RefillReason } from './RefillReason';
import { RefillStatusPill } from './RefillStatusPill';
import { isRefillOpen } from './refillStates';

export function RefillDetailScreen({ route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const refillQuery = useListFallback(
    useGetRefillQuery(id),
    refillsApi.endpoints.getRefills,
    id,
  );

  return (
    <Screen
      title={t('refills:detailTitle')}
      query={refillQuery}
      footer={
        refillQuery.currentData && (
          <NextAction refill={refillQuery.currentData} />
        )
      }
    >
      <QueryState query={refillQuery} skeleton={<SkeletonRows count={3} />}>
        {refill => (
          <>
            <OutcomeCard refill={refill} />
            <RefillFacts refill={refill} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function OutcomeCard({ refill }) {
  const { t } = useTranslation();
  const { status, decidedAt, pharmacyName } = refill;
  const outcome =
    status === 'needs_visit' && !decidedAt ? 'no_refills' : status;
  const hasProgress = isRefillOpen(refill) || status === 'sent';

  return (
    <Card>
      {!hasProgress && (
        <Row>
          <RefillStatusPill status={status} />
        </Row>
      )}
      <Headline
        title={t(`refills:outcomes.${outcome}.title`)}
        subtitle={t(`refills:outcomes.${outcome}.message`, { pharmacyName })}
      />
      {hasProgress ? (
        <RefillProgress status={status} />
      ) : (
        <RefillReason refill={refill} />
      )}
    </Card>
  );
}

function NextAction({ refill }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (refill.status === 'needs_visit') {
    return <BookVisitButton />;
  }
  if (refill.status === 'denied') {
    const draft = t('refills:contactDraft', {
      medication: formatRefillTitle(refill),
    });
    return <ContactCareTeamButton icon="message-text-outline" draft={draft} />;
  }
  return <Button label={t('actions.done')} onPress={navigation.goBack} />;
}
