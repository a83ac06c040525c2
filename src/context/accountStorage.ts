import type { KeyValueStorage } from '../services/types';

const KEY_PREFIX = 'account:';

/** Storage for data of the signed-in account. Nothing in it outlives the session. */
export interface AccountStorage extends Omit<KeyValueStorage, 'getAllKeys'> {
  /** Removes every item and ignores later writes, such as a throttled save that is still pending. */
  destroy(): Promise<void>;
}

export function createAccountStorage(storage: KeyValueStorage): AccountStorage {
  let isDestroyed = false;
  return {
    getItem: key => storage.getItem(KEY_PREFIX + key),
    removeItem: key => storage.removeItem(KEY_PREFIX + key),
    async setItem(key, value) {
      if (!isDestroyed) {
        await storage.setItem(KEY_PREFIX + key, value);
      }
    },
    async destroy() {
      isDestroyed = true;
      const accountKeys = (await storage.getAllKeys()).filter(key =>
        key.startsWith(KEY_PREFIX),
      );
      await Promise.all(accountKeys.map(key => storage.removeItem(key)));
    },
  };
}
