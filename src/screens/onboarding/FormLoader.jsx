import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SkeletonBlock } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { sizes } from '../../theme/tokens';

const SKELETON_FIELD_COUNT = 4;

/** Renders the screen `children(data)` once `query` has loaded, and its loading or error state before. */
export function FormLoader({ title, query, footer, children }) {
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  return (
    <Screen title={title} query={query} footer={footer} isFooterPlain>
      <QueryState query={query} skeleton={<FormSkeleton />} />
    </Screen>
  );
}

function FormSkeleton() {
  return (
    <>
      <SkeletonBlock width="70%" height={28} />
      {Array.from({ length: SKELETON_FIELD_COUNT }, (_, index) => (
        <Stack key={index} gap="sm">
          <SkeletonBlock width="35%" />
          <SkeletonBlock height={sizes.button} />
        </Stack>
      ))}
    </>
  );
}
