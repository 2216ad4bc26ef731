/** True when the server did not answer, or failed. */
export function isOutageError(error) {
  return error?.code === 'network_error' || error?.status >= 500;
}

/** True when the resource is gone or belongs to another user or role. */
export function isNotAvailableError(error) {
  return error?.status === 404 || error?.status === 403;
}

/** Returns the data of a query result. Cached data is kept after an outage, but not after a 403 or 404. */
export function getAvailableData({ currentData, error }) {
  return isNotAvailableError(error) ? undefined : currentData;
}
