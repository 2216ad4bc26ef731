const JOIN_TIMEOUT_MS = 10000;
const RETRY_DELAYS_MS = [250, 1000, 2000, 4000];
const UNREACHABLE_FAILURE_COUNT = 3;

/**
 * Keeps one socket joined to a call. `onStatusChange` receives connecting, joined or
 * unreachable. `onEvent` receives the server's events, and a join's acknowledgement as "joined".
 *
 * Socket.IO does not reconnect after a refusal, a server-side disconnect or an unanswered
 * join, so its own reconnection is off and every failure takes the same retry path.
 */
export function createSignallingChannel({
  openSocket,
  httpClient,
  canJoin,
  prepareJoin,
  onStatusChange,
  onEvent,
}) {
  let socket = null;
  let timer = null;
  let failureCount = 0;
  let isTokenRefused = false;

  function restartTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  async function sendToken(sendAuth) {
    const getToken = isTokenRefused
      ? httpClient.refreshAccessToken
      : httpClient.getAccessToken;
    // The server refuses a null token, which schedules the retry.
    sendAuth({ token: await getToken().catch(() => null) });
  }

  function attemptConnection() {
    socket = openSocket({
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
      auth: sendToken,
    });
    socket.on('connect', join);
    socket.on('connect_error', scheduleRetry);
    socket.on('disconnect', () => scheduleRetry());
    socket.onAny(onEvent);
    restartTimer(handleTimeout, JOIN_TIMEOUT_MS);
  }

  function join() {
    // Without a connected socket an attempt is pending, and it joins when it connects.
    if (socket?.connected && canJoin()) {
      onStatusChange('connecting');
      restartTimer(handleTimeout, JOIN_TIMEOUT_MS);
      socket.emit('join', prepareJoin(), handleJoinAcknowledgement);
    }
  }

  function handleJoinAcknowledgement({ error, isPeerPresent }) {
    clearTimeout(timer);
    failureCount = 0;
    if (error) {
      onEvent('end', { reason: error });
    } else {
      onEvent('joined', { isPeerPresent });
      onStatusChange('joined');
    }
  }

  // One timeout has already taken longer than several refusals, so it is reported at once.
  function handleTimeout() {
    failureCount = Math.max(failureCount, UNREACHABLE_FAILURE_COUNT - 1);
    scheduleRetry();
  }

  function scheduleRetry(error) {
    closeSocket();
    isTokenRefused = error?.message === 'not_authenticated';
    restartTimer(
      attemptConnection,
      RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length - 1)],
    );
    failureCount += 1;
    onStatusChange(
      failureCount < UNREACHABLE_FAILURE_COUNT ? 'connecting' : 'unreachable',
    );
  }

  function closeSocket() {
    clearTimeout(timer);
    socket?.off().offAny().disconnect();
    socket = null;
  }

  function send(event, payload) {
    if (socket?.connected) {
      socket.emit(event, payload);
    }
  }

  return {
    join,
    send,
    /** Connects at once, replacing any current socket. */
    connect() {
      closeSocket();
      failureCount = 0;
      onStatusChange('connecting');
      attemptConnection();
    },
    leave() {
      send('leave');
      closeSocket();
    },
  };
}
