import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetPharmaciesQuery } from '../../api/pharmaciesApi';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { formatShortAddress } from './pharmacyAddress';

export function PreferredPharmacyCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: pharmacies } = useGetPharmaciesQuery();
  const pharmacy = pharmacies?.find(({ isPreferred }) => isPreferred);

  if (pharmacies?.length === 0) {
    return (
      <Card>
        <ListRow
          icon="store-plus-outline"
          tone="info"
          title={t('refills:pharmacies.add')}
          subtitle={t('refills:pharmacies.addHint')}
          onPress={() => navigation.navigate('PharmacyForm')}
        />
      </Card>
    );
  }
  return (
    <Card>
      <ListRow
        icon="store-outline"
        tone="info"
        title={pharmacy?.name ?? t('refills:pharmacies.title')}
        subtitle={
          pharmacy &&
          t('refills:pharmacies.preferredAt', {
            address: formatShortAddress(pharmacy.address),
          })
        }
        onPress={() => navigation.navigate('Pharmacies')}
      />
    </Card>
  );
}
