import type { KeyValueStorage } from '../services/core';

const RETRY_INTERVAL_MS = 2000;

/**
 * Repeats a failed write until it succeeds or a later write replaces it. redux-persist
 * does not, and the next launch deletes a recording that the stored state lacks.
 */
export function createRetryingStorage(storage: KeyValueStorage): KeyValueStorage {
  const latestValues = new Map<string, string>();

  async function setItem(key: string, value: string): Promise<void> {
    latestValues.set(key, value);
    try {
      await storage.setItem(key, value);
    } catch (error) {
      setTimeout(() => {
        if (latestValues.get(key) === value) {
          // The first failure has been reported.
          setItem(key, value).catch(() => {});
        }
      }, RETRY_INTERVAL_MS);
      throw error;
    }
  }

  return {
    getItem: (key) => storage.getItem(key),
    setItem,
    removeItem(key) {
      latestValues.delete(key);
      return storage.removeItem(key);
    },
  };
}
