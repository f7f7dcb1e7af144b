const RETRY_DELAY_MS = 5000;

/**
 * Writes to `storage` at once, and retries each failed key with its latest text until it succeeds.
 * Calls `onStatusChange(hasFailedWrite)` after every attempt.
 */
export function createStorageWriter(storage, onStatusChange) {
  const latestTexts = new Map();
  const failedKeys = new Set();
  let retryTimer = null;

  /** A `text` of null removes the key. */
  async function writeText(key, text) {
    latestTexts.set(key, text);
    try {
      await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
      failedKeys.delete(key);
    } catch {
      failedKeys.add(key);
      retryTimer ??= setTimeout(retryFailedWrites, RETRY_DELAY_MS);
    }
    onStatusChange(failedKeys.size > 0);
  }

  function retryFailedWrites() {
    clearTimeout(retryTimer);
    retryTimer = null;
    failedKeys.forEach((key) => writeText(key, latestTexts.get(key)));
  }

  return { writeText, retryFailedWrites };
}
