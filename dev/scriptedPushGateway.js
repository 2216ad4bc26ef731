import { createOpenEvents } from '../src/services/push/createOpenEvents';

/**
 * A PushGateway with no server. `register` plays `script`, a list of `{ delayMs, notification }`.
 * `emitMessage` and `emitChange` send one event at once.
 */
export function createScriptedPushGateway({ notifier, script = [] }) {
  const listeners = {};
  let timers = [];

  const emitMessage = notification => listeners.message(notification);

  return {
    emitMessage,
    emitChange: topics => listeners.change(topics),

    register() {
      timers = script.map(({ delayMs, notification }) =>
        setTimeout(() => emitMessage(notification), delayMs),
      );
    },
    async waitForSubscription() {},
    unregister: () => timers.forEach(timer => clearTimeout(timer)),
    reconnect: () => listeners.change(),
    async sync() {},
    onMessage(listener) {
      listeners.message = listener;
    },
    onChange(listener) {
      listeners.change = listener;
    },
    onOpen: createOpenEvents(notifier),
  };
}
