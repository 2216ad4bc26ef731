import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

/** Opens the patient's thread with `draft` in the composer. */
export function ContactCareTeamButton({ draft, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      label={t('actions.contactCareTeam')}
      onPress={() => navigation.navigate('Messages', { draft })}
      {...buttonProps}
    />
  );
}
