import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { formatRefillTitle } from '../../refills/medicationTitles';

export function RefillPatientRow({ refill, ...rowProps }) {
  const { name, age } = refill.patient;

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={formatRefillTitle(refill)}
      subtitle={`${name} · ${age}`}
      hasChevron={false}
      {...rowProps}
    />
  );
}
