import { Row } from '../../../components/Row';
import { SkeletonBlock, SkeletonRows } from '../../../components/Skeleton';
import { Stack } from '../../../components/Stack';
import { TrendCardSkeleton } from '../../../components/trends/TrendCard';
import { radius } from '../../../theme/tokens';
import { AVATAR_SIZE } from './ChartHeader';

export function ChartSkeleton() {
  return (
    <>
      <Row gap="md">
        <SkeletonBlock
          width={AVATAR_SIZE}
          height={AVATAR_SIZE}
          borderRadius={radius.pill}
        />
        <Stack fill gap="sm">
          <SkeletonBlock width="55%" height={24} />
          <SkeletonBlock width="75%" />
        </Stack>
      </Row>
      <SkeletonBlock height={48} />
      <TrendCardSkeleton />
      <SkeletonRows count={2} />
    </>
  );
}
