import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { SectionHeader } from '../../components/SectionHeader';
import { useUser } from '../../hooks/useUser';
import { AppLockRow } from './AppLockRow';

export function SecuritySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, isEmailVerified, hasPassword } = useUser();

  return (
    <>
      <SectionHeader title={t('settings:sections.security')} />
      <ListCard>
        <ListRow
          icon="email-outline"
          title={t('auth:fields.email')}
          subtitle={email}
          trailing={
            !isEmailVerified && (
              <Pill tone="warning" label={t('settings:email.unverified')} />
            )
          }
          onPress={() => navigation.navigate('VerifyEmail')}
        />
        <ListRow
          icon="key-outline"
          title={
            hasPassword
              ? t('settings:password.change')
              : t('settings:password.add')
          }
          subtitle={
            hasPassword
              ? t('settings:password.changeHint')
              : t('settings:password.addHint')
          }
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <AppLockRow />
        <ListRow
          icon="devices"
          title={t('settings:devices.title')}
          subtitle={t('settings:devices.hint')}
          onPress={() => navigation.navigate('Devices')}
        />
      </ListCard>
    </>
  );
}
