import { useSelector } from 'react-redux';

import { flattenPages } from '../api/endpointOptions';

/**
 * Returns `detailQuery`. Until it has data, `currentData` is the row with `id` in the
 * cache of `listEndpoint`, so a detail screen opens at once and works offline.
 */
export function useListFallback(detailQuery, listEndpoint, id) {
  const listEntry = useSelector(state =>
    Object.values(state.api.queries).find(
      entry => entry.endpointName === listEndpoint.name && findRow(entry, id),
    ),
  );

  if (detailQuery.currentData !== undefined || !listEntry) {
    return detailQuery;
  }
  return {
    ...detailQuery,
    currentData: findRow(listEntry, id),
    fulfilledTimeStamp: listEntry.fulfilledTimeStamp,
  };
}

function findRow({ data }, id) {
  const rows = Array.isArray(data) ? data : flattenPages(data);
  return rows?.find(row => row.id === id);
}
