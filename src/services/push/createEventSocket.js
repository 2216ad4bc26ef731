const UNAUTHORIZED_CLOSE_CODE = 4401;
const PING_INTERVAL_MS = 25000;
const RESPONSE_TIMEOUT_MS = 10000;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30000;

/**
 * Keeps an authenticated socket open until `close()`.
 *
 * `initialToken` is the access token or a promise of it, and `getToken(refusedToken?)` resolves to
 * the one for a reconnection. `onFrame` receives each frame from the server, and `onUnreachable`
 * is called for each attempt that fails.
 */
export function createEventSocket({
  url,
  initialToken,
  getToken,
  onFrame,
  onUnreachable,
}) {
  let socket = null;
  let timer = null;
  let failureCount = 0;
  let refusedToken;
  let isClosed = false;

  // One timer is pending at a time: the response timeout, the next ping or the next attempt.
  function setTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = isClosed ? null : setTimeout(callback, delayMs);
  }

  function openSocket(token) {
    socket = new WebSocket(url);
    socket.onopen = () => sendFrame({ type: 'authenticate', token });
    socket.onmessage = event => receiveFrame(JSON.parse(event.data));
    socket.onclose = ({ code }) => {
      refusedToken = code === UNAUTHORIZED_CLOSE_CODE ? token : undefined;
      scheduleReconnection();
    };
    setTimer(scheduleReconnection, RESPONSE_TIMEOUT_MS);
  }

  function sendFrame(frame) {
    socket.send(JSON.stringify(frame));
    setTimer(scheduleReconnection, RESPONSE_TIMEOUT_MS);
  }

  function receiveFrame(frame) {
    failureCount = 0;
    setTimer(() => sendFrame({ type: 'ping' }), PING_INTERVAL_MS);
    onFrame(frame);
  }

  function discardSocket() {
    clearTimeout(timer);
    if (socket) {
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
      socket.close();
      socket = null;
    }
  }

  function scheduleReconnection() {
    discardSocket();
    if (failureCount > 0) {
      onUnreachable();
    }
    const maxDelayMs = Math.min(
      FIRST_RETRY_DELAY_MS * 2 ** failureCount,
      MAX_RETRY_DELAY_MS,
    );
    failureCount += 1;
    // Jitter spreads the reconnections that follow a server restart.
    setTimer(reconnect, (maxDelayMs * (1 + Math.random())) / 2);
  }

  function reconnect() {
    connect(getToken(refusedToken).catch(() => null));
  }

  async function connect(pendingToken) {
    discardSocket();
    const token = await pendingToken;
    if (isClosed || socket) {
      return;
    }
    if (token) {
      openSocket(token);
    } else {
      scheduleReconnection();
    }
  }

  connect(initialToken);

  return {
    reconnect,
    close() {
      isClosed = true;
      discardSocket();
    },
  };
}
