import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';

/** Text that `clinician` wrote, under their avatar. */
export function ClinicianTextCard({ clinician, title, subtitle, children }) {
  return (
    <Card>
      <ListRow
        leading={<Avatar name={clinician.name} photoUrl={clinician.photoUrl} />}
        title={title}
        subtitle={subtitle}
      />
      <Text selectable>{children}</Text>
    </Card>
  );
}
