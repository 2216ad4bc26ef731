import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetInsuranceQuery } from '../../api/patientsApi';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';

export function CareSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: insurance } = useGetInsuranceQuery();

  return (
    <>
      <SectionHeader title={t('settings:sections.care')} />
      <ListCard>
        <ListRow
          icon="account-outline"
          title={t('settings:care.profile')}
          subtitle={t('settings:care.profileHint')}
          onPress={() =>
            navigation.navigate('PatientDetails', { isEditing: true })
          }
        />
        <ListRow
          icon="shield-check-outline"
          title={t('settings:care.insurance')}
          subtitle={insurance?.payerName ?? t('settings:care.insuranceHint')}
          onPress={() => navigation.navigate('Insurance', { isEditing: true })}
        />
        <ListRow
          icon="store-outline"
          title={t('settings:care.pharmacies')}
          subtitle={t('settings:care.pharmaciesHint')}
          onPress={() => navigation.navigate('Pharmacies')}
        />
        <ListRow
          icon="clipboard-pulse-outline"
          title={t('settings:care.healthHistory')}
          subtitle={t('settings:care.healthHistoryHint')}
          onPress={() => navigation.navigate('HealthHistory')}
        />
        <ListRow
          icon="tune-variant"
          title={t('settings:care.preferences')}
          subtitle={t('settings:care.preferencesHint')}
          onPress={() => navigation.navigate('Preferences')}
        />
      </ListCard>
    </>
  );
}
