import { createLatch } from '../../utils/createLatch';
import { createEventSocket } from './createEventSocket';
import { createNotificationSync } from './createNotificationSync';
import { createOpenEvents } from './createOpenEvents';

const SUBSCRIPTION_TIMEOUT_MS = 1000;

/**
 * Each event has one listener.
 *
 * @typedef {object} PushGateway
 * @property {(accessToken: string | Promise<string | null>) => void} register
 *   Starts live delivery for a session. A null token counts as a failed connection attempt.
 * @property {() => Promise<void>} waitForSubscription Resolves when the session's first socket is
 *   subscribed, or after a timeout. Data fetched after that misses no change event.
 * @property {() => void} unregister Stops all delivery.
 * @property {() => void} reconnect Replaces a socket that a suspension or network change may have
 *   broken. One change without topics follows, even if the socket cannot connect.
 * @property {() => Promise<void>} sync Delivers what was missed. It needs no socket.
 * @property {(listener: (notification: object) => Promise<boolean>) => void} onMessage
 *   The listener resolves to whether the user could see the notification.
 * @property {(listener: (topics?: string[]) => void) => void} onChange
 *   Without topics, anything may have changed.
 * @property {(listener: (target: {type: string, id: string}) => void) => () => void} onOpen
 */

/** @returns {PushGateway} */
export function createPushGateway({ apiBaseUrl, httpClient, notifier }) {
  const listeners = {};
  const createSync = () =>
    createNotificationSync({ httpClient, deliver: deliverNotification });
  let notificationSync = createSync();
  let socket = null;
  let subscriptionLatch = null;
  let isPolling = false;
  let isCatchUpPending = false;

  const sync = () => notificationSync.requestSync();

  function catchUp() {
    isCatchUpPending = false;
    // While the latch holds the queries, none has data that could be outdated.
    if (subscriptionLatch.isReleased) {
      listeners.change();
    }
    subscriptionLatch.release();
    sync();
  }

  function pollNotifications() {
    isPolling = true;
    if (isCatchUpPending) {
      catchUp();
    } else {
      sync();
    }
  }

  function deliverNotification(notification) {
    // Without a socket, a notification is the only sign that something changed.
    if (isPolling) {
      listeners.change();
    }
    return listeners.message(notification);
  }

  async function getToken(refusedToken) {
    const token = await httpClient.getAccessToken();
    return token === refusedToken ? httpClient.refreshAccessToken() : token;
  }

  function handleFrame({ type, topics }) {
    if (type === 'ready') {
      isPolling = false;
      catchUp();
    } else if (type === 'changes') {
      listeners.change(topics);
      if (topics.includes('Notifications')) {
        sync();
      }
    }
  }

  return {
    register(accessToken) {
      socket?.close();
      subscriptionLatch = createLatch(SUBSCRIPTION_TIMEOUT_MS);
      socket = createEventSocket({
        url: `${apiBaseUrl.replace(/^http/, 'ws')}/ws/events`,
        initialToken: accessToken,
        getToken,
        onFrame: handleFrame,
        onUnreachable: pollNotifications,
      });
    },
    async waitForSubscription() {
      await subscriptionLatch?.released;
    },
    unregister() {
      subscriptionLatch?.release();
      socket?.close();
      socket = null;
      notificationSync.stop();
      notificationSync = createSync();
    },
    reconnect() {
      isCatchUpPending = true;
      socket?.reconnect();
    },
    sync,
    onMessage(listener) {
      listeners.message = listener;
    },
    onChange(listener) {
      listeners.change = listener;
    },
    onOpen: createOpenEvents(notifier),
  };
}
