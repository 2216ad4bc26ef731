import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetInsuranceQuery } from '../../api/patientsApi';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';

/** Until `hasProfile`, only the row that creates it is shown: the other screens cannot save without it. */
export function CareSection({ hasProfile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: insurance } = useGetInsuranceQuery();
  const profileRow = (
    <ListRow
      icon="account-outline"
      title={t('settings:care.profile')}
      subtitle={t('settings:care.profileHint')}
      onPress={() => navigation.navigate('PatientDetails', { isEditing: true })}
    />
  );

  if (!hasProfile) {
    return <ListCard>{profileRow}</ListCard>;
  }
  return (
    <>
      <SectionHeader title={t('settings:sections.care')} />
      <ListCard>
        {profileRow}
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
