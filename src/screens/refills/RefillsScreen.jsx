import { useTranslation } from 'react-i18next';

import { flattenPages } from '../../api/endpointOptions';
import { useGetMedicationsQuery } from '../../api/medicationsApi';
import { useGetRefillsInfiniteQuery } from '../../api/refillsApi';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { MedicationCard } from './MedicationCard';
import { PreferredPharmacyCard } from './PreferredPharmacyCard';
import { RecentRefills } from './RecentRefills';
import { StoppedMedications } from './StoppedMedications';

export function RefillsScreen({ navigation }) {
  const { t } = useTranslation();
  const medicationsQuery = useGetMedicationsQuery();
  const refillsQuery = useGetRefillsInfiniteQuery();

  const refetchQueries = () =>
    Promise.all([medicationsQuery.refetch(), refillsQuery.refetch()]);
  const screenQuery = { ...medicationsQuery, refetch: refetchQueries };

  return (
    <Screen isTab title={t('refills:title')} query={screenQuery}>
      <QueryState query={screenQuery}>
        {medications => (
          <>
            <ActiveMedications medications={medications} />
            <PreferredPharmacyCard />
            <QueryState
              query={refillsQuery}
              skeleton={<SkeletonRows count={1} />}
            >
              {data => <RecentRefills refills={flattenPages(data)} />}
            </QueryState>
            <StoppedMedications
              medications={medications}
              onSelect={({ id }) =>
                navigation.navigate('MedicationInfo', { id })
              }
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function ActiveMedications({ medications }) {
  const { t } = useTranslation();
  const activeMedications = medications.filter(({ stoppedAt }) => !stoppedAt);

  if (activeMedications.length === 0) {
    return (
      <EmptyState
        icon="pill"
        title={t('refills:empty.title')}
        message={t('refills:empty.message')}
      />
    );
  }
  return activeMedications.map(medication => (
    <MedicationCard key={medication.id} medication={medication} />
  ));
}
