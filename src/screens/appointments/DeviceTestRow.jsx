import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';

export function DeviceTestRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon="video-check-outline"
      tone="info"
      title={t('appointments:deviceTest.title')}
      subtitle={t('appointments:deviceTest.subtitle')}
      onPress={() => navigation.navigate('DeviceTest')}
    />
  );
}
