import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../components/ListRow';
import { Stack } from '../../components/Stack';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { formatRefillTitle } from './medicationTitles';
import { RefillReason } from './RefillReason';
import { RefillStatusPill } from './RefillStatusPill';

export function RefillHistoryRow({ refill }) {
  const navigation = useNavigation();
  const { formatShortDate } = useTimeFormat();

  return (
    <Stack gap="sm">
      <ListRow
        title={formatRefillTitle(refill)}
        subtitle={formatShortDate(refill.createdAt)}
        trailing={<RefillStatusPill status={refill.status} />}
        hasChevron={false}
        onPress={() => navigation.navigate('RefillDetail', { id: refill.id })}
      />
      <RefillReason refill={refill} />
    </Stack>
  );
}
