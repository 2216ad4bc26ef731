import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { getStateName } from '../../../utils/usStates';

export function PatientRow({ patient, ...rowProps }) {
  return (
    <ListRow
      leading={<Avatar name={patient.name} />}
      title={patient.name}
      subtitle={`${patient.age} · ${getStateName(patient.state)}`}
      {...rowProps}
    />
  );
}
