import axios from 'axios';
import { jwtDecode } from 'jwt-decode';

const REQUEST_TIMEOUT_MS = 15000;
const EXPIRY_MARGIN_MS = 30000;

/**
 * Returns the axios-based client. It attaches the access token and refreshes it
 * with one request at a time. Only a 401 from the refresh calls `onRefreshRefused`.
 */
export function createHttpClient({
  baseUrl,
  credentialStore,
  getNow,
  onServerTime,
  onRefreshRefused,
}) {
  const config = {
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    allowAbsoluteUrls: false,
  };
  const publicClient = axios.create(config);
  const authenticatedClient = axios.create(config);
  let pendingRefresh = null;

  async function requestNewTokens(refresh) {
    // The user may sign out, and another sign in, while the request is in flight.
    const isCurrentSession = () => credentialStore.get()?.refresh === refresh;
    try {
      const { data } = await publicClient.post('/auth/refresh', { refresh });
      if (!isCurrentSession()) {
        throw new Error('The session ended during its token refresh.');
      }
      await credentialStore.set({
        ...credentialStore.get(),
        access: data.access,
        refresh: data.refresh,
      });
      return data.access;
    } catch (error) {
      if (error.response?.status === 401 && isCurrentSession()) {
        onRefreshRefused();
      }
      throw error;
    }
  }

  function getCredentials() {
    const credentials = credentialStore.get();
    if (!credentials) {
      throw new Error('No access token exists while signed out.');
    }
    return credentials;
  }

  async function refreshAccessToken() {
    pendingRefresh ??= requestNewTokens(getCredentials().refresh).finally(
      () => {
        pendingRefresh = null;
      },
    );
    return pendingRefresh;
  }

  async function getAccessToken() {
    const { access } = getCredentials();
    const isExpiring =
      jwtDecode(access).exp * 1000 - getNow() < EXPIRY_MARGIN_MS;
    return isExpiring ? refreshAccessToken() : access;
  }

  async function attachAccessToken(request) {
    request.headers.Authorization = `Bearer ${await getAccessToken()}`;
    return request;
  }

  async function retryAfterRefresh(error) {
    if (error.response?.status !== 401 || !error.config.headers.Authorization) {
      throw error;
    }
    const isTokenUnchanged =
      error.config.headers.Authorization ===
      `Bearer ${getCredentials().access}`;
    if (isTokenUnchanged) {
      await refreshAccessToken();
    }
    // publicClient has no retry interceptor, so a second 401 is final.
    return publicClient.request(await attachAccessToken(error.config));
  }

  function reportServerTime(response) {
    if (response.headers.date) {
      onServerTime(Date.parse(response.headers.date));
    }
    return response;
  }

  publicClient.interceptors.response.use(reportServerTime);
  authenticatedClient.interceptors.request.use(attachAccessToken);
  authenticatedClient.interceptors.response.use(
    reportServerTime,
    retryAfterRefresh,
  );

  return {
    request: ({ isPublic, ...request }) =>
      (isPublic ? publicClient : authenticatedClient).request(request),
    getAccessToken,
    refreshAccessToken,
  };
}
