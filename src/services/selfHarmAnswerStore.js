import { createSerialQueue } from '../utils/createSerialQueue';
import { retryOperation } from '../utils/retryOperation';

// Android does not encrypt an item's name, so it must not describe the content.
const getItemName = userId => `outbox.${userId}`;

/**
 * Each patient's unsent self-harm answers. They are kept in the keychain, because a sign-out
 * erases the encrypted storage. No method rejects: a keychain failure must not prevent sending.
 */
export function createSelfHarmAnswerStore(secureStorage) {
  const enqueue = createSerialQueue();
  const runSafely = task =>
    enqueue(() => retryOperation(task)).catch(() => undefined);

  async function readAnswers(userId) {
    return JSON.parse(await secureStorage.getItem(getItemName(userId))) ?? [];
  }

  function writeAnswers(userId, answers) {
    return answers.length > 0
      ? secureStorage.setItem(getItemName(userId), JSON.stringify(answers))
      : secureStorage.removeItem(getItemName(userId));
  }

  return {
    load: async userId => (await runSafely(() => readAnswers(userId))) ?? [],

    /** Replaces the stored answers with `getNewAnswers(storedAnswers)`. */
    update: (userId, getNewAnswers) =>
      runSafely(async () =>
        writeAnswers(userId, getNewAnswers(await readAnswers(userId))),
      ),
  };
}
