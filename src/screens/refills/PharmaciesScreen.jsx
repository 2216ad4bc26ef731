import { useTranslation } from 'react-i18next';

import { useGetPharmaciesQuery } from '../../api/pharmaciesApi';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { PharmacyCard } from './PharmacyCard';

export function PharmaciesScreen({ navigation }) {
  const { t } = useTranslation();
  const pharmaciesQuery = useGetPharmaciesQuery();

  return (
    <Screen
      title={t('refills:pharmacies.title')}
      query={pharmaciesQuery}
      footer={
        <Button
          label={t('refills:pharmacies.add')}
          icon="plus"
          requiresConnection
          onPress={() => navigation.navigate('PharmacyForm')}
        />
      }
    >
      <QueryState query={pharmaciesQuery} skeleton={<SkeletonRows count={2} />}>
        {pharmacies =>
          pharmacies.length === 0 ? (
            <EmptyState
              icon="store-outline"
              title={t('refills:pharmacies.emptyTitle')}
              message={t('refills:pharmacies.emptyMessage')}
            />
          ) : (
            pharmacies.map(pharmacy => (
              <PharmacyCard key={pharmacy.id} pharmacy={pharmacy} />
            ))
          )
        }
      </QueryState>
    </Screen>
  );
}
