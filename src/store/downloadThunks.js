import { getAccessToken, refreshAccessToken } from './sessionThunks';

// blob-util has no read timeout on Android, so a stalled download would never end.
const STALL_TIMEOUT_MS = 30000;

function createDownloadError({ path, code, status }) {
  return Object.assign(new Error(`GET ${path} failed.`), { code, status });
}

/**
 * Downloads the API's `path` and resolves to a local URI for `services.files`. Rejects with an
 * API error's `code` and `status`. `onProgress` receives a fraction; `signal` cancels.
 */
export const downloadFile =
  ({ path, fileName, signal, onProgress }) =>
  async (dispatch, getState, { services }) => {
    const controller = new AbortController();
    let stallTimer;
    signal?.addEventListener('abort', () => controller.abort());

    function restartStallTimer() {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
    }

    function requestFile(accessToken) {
      restartStallTimer();
      return services.files.download({
        url: services.apiBaseUrl + path,
        headers: { Authorization: `Bearer ${accessToken}` },
        fileName,
        signal: controller.signal,
        onProgress(receivedBytes, totalBytes) {
          restartStallTimer();
          onProgress?.(totalBytes > 0 ? receivedBytes / totalBytes : 0);
        },
      });
    }

    let response;
    try {
      response = await requestFile(await dispatch(getAccessToken()));
      if (response.status === 401) {
        response = await requestFile(await dispatch(refreshAccessToken()));
      }
    } catch {
      throw createDownloadError({ path, code: 'network_error' });
    } finally {
      clearTimeout(stallTimer);
    }
    if (response.status !== 200) {
      throw createDownloadError({
        path,
        code: 'unknown',
        status: response.status,
      });
    }
    return response.uri;
  };
