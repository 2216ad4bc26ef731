const MAX_ATTEMPTS = 3;
const RETRY_DELAY_MS = 200;

/** Resolves to the first successful result of `operation`, or rejects with its last error. */
export async function retryOperation(operation) {
  for (let attempt = 1; attempt < MAX_ATTEMPTS; attempt += 1) {
    try {
      return await operation();
    } catch {
      await new Promise(resolve => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
  return operation();
}
