import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { SectionHeader } from '../../components/SectionHeader';
import { TextLink } from '../../components/TextLink';
import { RefillHistoryRow } from './RefillHistoryRow';

const MAX_ROW_COUNT = 4;

export function RecentRefills({ refills }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (refills.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('refills:history.title')}
        action={
          refills.length > MAX_ROW_COUNT && (
            <TextLink
              label={t('actions.seeAll')}
              onPress={() => navigation.navigate('RefillHistory')}
            />
          )
        }
      />
      <ListCard>
        {refills.slice(0, MAX_ROW_COUNT).map(refill => (
          <RefillHistoryRow key={refill.id} refill={refill} />
        ))}
      </ListCard>
    </>
  );
}
