import {
  createAction,
  isFulfilled,
  isRejectedWithValue,
} from '@reduxjs/toolkit';

import { isNotAvailableError, isOutageError } from '../api/apiErrors';
import { localValueChanged } from './localValuesSlice';
import { selectUser, signedOut } from './sessionSlice';

// Every entry is decrypted on the JavaScript thread at launch.
const MAX_QUERY_COUNT = 40;

/** payload: `{ queries }`, as in `sessionRestored`. */
export const queriesRestored = createAction('offlineCache/queriesRestored');

const isFailedQuery = action =>
  isRejectedWithValue(action) && action.meta.arg.type === 'query';

/** Mirrors PERSISTED queries and local values to encrypted storage. */
export function startOfflineCache(listenerMiddleware, encryptedStorage) {
  function saveItem(state, { collection, name, value }) {
    const user = selectUser(state);
    if (!user) {
      return;
    }
    const address = { userId: user.id, collection, name };
    if (value === undefined) {
      encryptedStorage.removeItem(address);
    } else {
      encryptedStorage.setItem(address, value);
    }
  }

  listenerMiddleware.startListening({
    predicate: action =>
      isFulfilled(action) && action.meta.baseQueryMeta?.isPersisted,
    effect({ meta }, { getState }) {
      const name = meta.arg.queryCacheKey;
      const entry = getState().api.queries[name];
      if (entry?.status === 'fulfilled') {
        saveItem(getState(), {
          collection: 'queries',
          name,
          value: keepFirstPage(entry),
        });
      }
    },
  });
  listenerMiddleware.startListening({
    predicate: action => isFailedQuery(action) && isOutageError(action.payload),
    effect: restoreFailedQuery,
  });
  listenerMiddleware.startListening({
    predicate: action =>
      isFailedQuery(action) && isNotAvailableError(action.payload),
    effect: ({ meta }, { getState }) =>
      saveItem(getState(), {
        collection: 'queries',
        name: meta.arg.queryCacheKey,
        value: undefined,
      }),
  });
  listenerMiddleware.startListening({
    actionCreator: localValueChanged,
    effect: ({ payload }, { getState }) =>
      saveItem(getState(), { collection: 'localValues', ...payload }),
  });
  listenerMiddleware.startListening({
    actionCreator: signedOut,
    effect: () => encryptedStorage.clear(),
  });
}

/** RTK Query drops an invalidated entry that no screen shows, but its stored copy remains. */
async function restoreFailedQuery({ meta }, { dispatch, getState, extra }) {
  const name = meta.arg.queryCacheKey;
  const user = selectUser(getState());
  const failedEntry = getState().api.queries[name];
  if (!user || !failedEntry || failedEntry.data !== undefined) {
    return;
  }
  const storedEntry = await extra.encryptedStorage.getItem({
    userId: user.id,
    collection: 'queries',
    name,
  });
  if (storedEntry && getState().api.queries[name] === failedEntry) {
    const { data, fulfilledTimeStamp } = storedEntry;
    const queries = { [name]: { ...failedEntry, data, fulfilledTimeStamp } };
    dispatch(queriesRestored({ queries }));
  }
}

/** Resolves to `{ queries, localValues }`, and evicts queries beyond the newest MAX_QUERY_COUNT. */
export async function readOfflineCache(encryptedStorage, userId) {
  const localValues = await encryptedStorage.getCollection({
    userId,
    collection: 'localValues',
  });
  const queries = await encryptedStorage.getCollection({
    userId,
    collection: 'queries',
  });

  const newestFirst = Object.keys(queries).sort(
    (first, second) =>
      queries[second].fulfilledTimeStamp - queries[first].fulfilledTimeStamp,
  );
  for (const name of newestFirst.slice(MAX_QUERY_COUNT)) {
    encryptedStorage.removeItem({ userId, collection: 'queries', name });
  }
  return { queries, localValues };
}

function keepFirstPage(entry) {
  if (!entry.data?.pageParams) {
    return entry;
  }
  const { pages, pageParams } = entry.data;
  return {
    ...entry,
    data: { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) },
  };
}
