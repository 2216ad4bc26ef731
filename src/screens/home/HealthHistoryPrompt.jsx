import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetHealthHistoryQuery } from '../../api/healthHistoryApi';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';

export function HealthHistoryPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: history } = useGetHealthHistoryQuery();
  const isOnlyPharmacyMissing =
    history !== undefined &&
    history.allergies !== null &&
    history.currentMedications !== null;

  return (
    <Card>
      <ListRow
        icon="clipboard-text-outline"
        title={t('home:healthHistory.title')}
        subtitle={
          isOnlyPharmacyMissing
            ? t('home:healthHistory.pharmacy')
            : t('home:healthHistory.subtitle')
        }
        onPress={() => navigation.navigate('HealthHistory')}
      />
    </Card>
  );
}
