import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { PersonSkeleton, SkeletonBlock } from '../../components/Skeleton';
import { sizes } from '../../theme/tokens';

export function AppointmentCardSkeleton({ hasButtons }) {
  return (
    <Card>
      <PersonSkeleton />
      <Divider />
      <SkeletonBlock width="70%" height={20} />
      {hasButtons && <SkeletonBlock height={sizes.touchTarget} />}
    </Card>
  );
}
