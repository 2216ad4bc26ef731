import { createSerialQueue } from '../../utils/createSerialQueue';

const RETRY_DELAY_MS = 30000;

/**
 * Catches up from this device's cursor. `deliver(notification)` is awaited once for each, in
 * order, and resolves to whether the user could see it.
 */
export function createNotificationSync({ httpClient, deliver }) {
  const enqueue = createSerialQueue();
  // A batch comes again when its acknowledgement is lost.
  const isDisplayedById = new Map();
  let queuedRun = null;
  let retryTimer = null;
  let isStopped = false;

  async function deliverBatches() {
    const { data: batch } = await httpClient.request({
      url: '/notifications/sync',
      method: 'POST',
    });
    for (const notification of batch.results) {
      if (!isStopped && !isDisplayedById.has(notification.id)) {
        isDisplayedById.set(notification.id, await deliver(notification));
      }
    }
    if (isStopped || batch.results.length === 0) {
      return;
    }
    const isDisplayed = batch.results.every(({ id }) =>
      isDisplayedById.get(id),
    );
    await httpClient.request({
      url: '/notifications/acknowledge',
      method: 'POST',
      data: { cursor: batch.cursor, isDisplayed },
    });
    isDisplayedById.clear();
    if (batch.hasMore) {
      await deliverBatches();
    }
  }

  async function runQueuedSync() {
    queuedRun = null;
    clearTimeout(retryTimer);
    try {
      await deliverBatches();
    } catch {
      retryTimer = isStopped ? null : setTimeout(requestSync, RETRY_DELAY_MS);
    }
  }

  /** Resolves after a sync that started later than this call. It never rejects. */
  function requestSync() {
    queuedRun ??= enqueue(runQueuedSync);
    return queuedRun;
  }

  return {
    requestSync,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
