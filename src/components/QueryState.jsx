import { isNotAvailableError } from '../api/apiErrors';
import { ErrorState } from './ErrorState';
import { Skeleton, SkeletonRows } from './Skeleton';

/** Renders `children(data)`, or else the error state or `skeleton` of an RTK Query result. */
export function QueryState({ query, skeleton = <SkeletonRows />, children }) {
  const { currentData, error, isError, isFetching, refetch } = query;

  // Cached data outranks an outage, but not the server's refusal to show it.
  if (currentData !== undefined && !isNotAvailableError(error)) {
    return children(currentData);
  }
  if (isError && !isFetching) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  return <Skeleton>{skeleton}</Skeleton>;
}
