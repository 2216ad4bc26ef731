import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useUser } from '../../hooks/useUser';

/** Renders nothing once the user's email is verified. */
export function VerifyEmailPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, isEmailVerified } = useUser();

  if (isEmailVerified) {
    return null;
  }
  return (
    <Card onPress={() => navigation.navigate('VerifyEmail')}>
      <ListRow
        icon="email-alert-outline"
        tone="warning"
        title={t('auth:verifyEmail.title')}
        subtitle={t('auth:verifyEmail.prompt', { email })}
        hasChevron
      />
    </Card>
  );
}
