import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';

export function RequestRefillButton({ medicationId, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      label={t('refills:requestRefill')}
      requiresConnection
      onPress={() => navigation.navigate('RequestRefill', { medicationId })}
      {...buttonProps}
    />
  );
}
