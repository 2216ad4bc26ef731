import { useTranslation } from 'react-i18next';

import { useGetProfileQuery } from '../../api/patientsApi';
import { useGetScheduleSummaryQuery } from '../../api/scheduleApi';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useUser } from '../../hooks/useUser';
import { CareSection } from './CareSection';
import { DataSection } from './DataSection';
import { PreferencesSection } from './PreferencesSection';
import { SecuritySection } from './SecuritySection';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const isPatient = useUser().role === 'patient';
  const { data: profile } = useGetProfileQuery(undefined, { skip: !isPatient });
  const clinician = useGetScheduleSummaryQuery(undefined, { skip: isPatient })
    .data?.clinician;

  return (
    <Screen title={t('settings:title')} isTab={!isPatient}>
      {profile && <IdentityCard name={profile.legalName} />}
      {clinician && <IdentityCard {...clinician} />}
      {isPatient && <CareSection hasProfile={profile !== null} />}
      <PreferencesSection />
      <SecuritySection />
      {isPatient && <DataSection />}
      <Card onPress={() => navigation.navigate('Help')}>
        <ListRow
          icon="lifebuoy"
          tone="info"
          title={t('settings:help.title')}
          subtitle={t('settings:help.hint')}
          hasChevron
        />
      </Card>
      <SignOutButton />
    </Screen>
  );
}

function IdentityCard({ name, displayName = name, photoUrl }) {
  const { email } = useUser();

  return (
    <Card>
      <ListRow
        leading={<Avatar name={name} photoUrl={photoUrl} size={52} />}
        title={displayName}
        subtitle={email}
      />
    </Card>
  );
}
