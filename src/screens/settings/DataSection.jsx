import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useOpenHealthRecord } from './useOpenHealthRecord';

export function DataSection() {
  const { t } = useTranslation();
  const openHealthRecord = useOpenHealthRecord();
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title={t('settings:sections.data')} />
      <ListCard>
        <ListRow
          icon="tray-arrow-down"
          title={t('settings:record.title')}
          subtitle={t('settings:record.hint')}
          onPress={openHealthRecord}
        />
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title={t('settings:deletion.title')}
          subtitle={t('settings:deletion.hint')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
    </>
  );
}
