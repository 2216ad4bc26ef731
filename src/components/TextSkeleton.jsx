import { Card } from './Card';
import { SkeletonBlock } from './Skeleton';

const LINE_WIDTHS = ['100%', '92%', '97%', '64%'];

/** A card shaped like a heading above `lineCount` lines of text. */
export function TextSkeleton({ lineCount = 4 }) {
  return (
    <Card>
      <SkeletonBlock width="45%" height={22} />
      {Array.from({ length: lineCount }, (_, index) => (
        <SkeletonBlock
          key={index}
          width={LINE_WIDTHS[index % LINE_WIDTHS.length]}
        />
      ))}
    </Card>
  );
}

export function DetailSkeleton() {
  return (
    <>
      <SkeletonBlock width="70%" height={28} />
      <SkeletonBlock width="45%" />
      <TextSkeleton />
      <TextSkeleton />
    </>
  );
}
