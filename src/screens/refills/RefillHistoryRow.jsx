import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../components/ListRow';
import { Stack } from '../../components/Stack';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { RefillReason } from './RefillReason';
import { RefillStatusPill } from './RefillStatusPill';
import { formatRefillTitle } from './labels';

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
