/** Spread into a query to keep its response in the encrypted offline cache. */
export const PERSISTED = {
  keepUnusedDataFor: Infinity,
  extraOptions: { isPersisted: true },
};

/** Spread into an infiniteQuery over `{ next, results }`; send `pageParam` as `cursor`. */
export const PAGINATED = {
  infiniteQueryOptions: {
    initialPageParam: null,
    getNextPageParam: lastPage => lastPage.next,
  },
};

/** Returns an `onQueryStarted` that dispatches `buildAction(response, argument)` after a success. */
export function dispatchOnSuccess(buildAction) {
  return (argument, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(
      ({ data }) => dispatch(buildAction(data, argument)),
      // The caller of the endpoint handles its failure.
      () => {},
    );
}

/** Returns the rows of every loaded page, or undefined before the first page. */
export function flattenPages(data) {
  return data?.pages.flatMap(page => page.results);
}
