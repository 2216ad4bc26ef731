/** Returns one result for <Screen> and <QueryState>. Its data is an array, once all have loaded. */
export function combineQueries(...queries) {
  const isLoaded = queries.every(query => query.currentData !== undefined);
  const failedQuery = queries.find(query => query.isError);

  return {
    currentData: isLoaded ? queries.map(query => query.currentData) : undefined,
    fulfilledTimeStamp: isLoaded
      ? Math.min(...queries.map(query => query.fulfilledTimeStamp))
      : undefined,
    error: failedQuery?.error,
    isError: failedQuery !== undefined,
    isFetching: queries.some(query => query.isFetching),
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}
