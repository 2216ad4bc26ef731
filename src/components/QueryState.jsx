import { getAvailableData } from '../api/apiErrors';
import { ErrorState } from './ErrorState';
import { Skeleton, SkeletonRows } from './Skeleton';

/** Renders `children(data)`, or else the error state or `skeleton` of an RTK Query result. */
export function QueryState({ query, skeleton = <SkeletonRows />, children }) {
  const { error, isError, isFetching, refetch } = query;
  const data = getAvailableData(query);

  if (data !== undefined) {
    return children(data);
  }
  if (isError && !isFetching) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  return <Skeleton>{skeleton}</Skeleton>;
}
