import { createApi } from '@reduxjs/toolkit/query/react';

import { queriesRestored } from '../store/offlineCache';
import { sessionRestored } from '../store/sessionSlice';

const UPLOAD_TIMEOUT_MS = 180000;

/** Each topic of the server's live updates is one of these. */
export const CACHE_TAGS = [
  'Account',
  'Appointments',
  'Availability',
  'CheckIns',
  'Documents',
  'Doses',
  'Insurance',
  'Labs',
  'Matches',
  'Medications',
  'Messages',
  'Notes',
  'Notifications',
  'Patients',
  'Pharmacies',
  'Plan',
  'Practice',
  'Profile',
  'Refills',
  'SafetyAlerts',
  'Slots',
];

/**
 * Sends `{ url, method?, params?, body?, isPublic? }`. A failure becomes
 * `{ status?, code, fields?, retryAfterSeconds? }`; a network failure has no status.
 */
async function sendRequest(
  { body, ...request },
  { extra, signal, type },
  extraOptions,
) {
  if (type === 'query') {
    await extra.pushGateway.waitForSubscription();
  }
  const uploadOptions = body instanceof FormData && {
    timeout: UPLOAD_TIMEOUT_MS,
  };
  try {
    const response = await extra.httpClient.request({
      ...request,
      ...uploadOptions,
      data: body,
      signal,
    });
    return {
      data: response.data === '' ? null : response.data,
      meta: { isPersisted: extraOptions?.isPersisted },
    };
  } catch (error) {
    return {
      error: error.response
        ? buildApiError(error.response)
        : { code: 'network_error' },
    };
  }
}

function buildApiError({ status, data, headers }) {
  return {
    status,
    code: data?.code ?? 'unknown',
    fields: data?.fields,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
  };
}

export const api = createApi({
  baseQuery: sendRequest,
  tagTypes: CACHE_TAGS,
  // No refetchOnFocus or refetchOnReconnect: the PushGateway then invalidates every tag.
  refetchOnMountOrArgChange: true,
  extractRehydrationInfo: action =>
    sessionRestored.match(action) || queriesRestored.match(action)
      ? { queries: action.payload.queries, mutations: {}, provided: {} }
      : undefined,
  endpoints: () => ({}),
});
