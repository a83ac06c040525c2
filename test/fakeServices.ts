import { createFakePushChannel, createTestEvent } from '../dev/fakePushChannel';
import { TileMapView } from '../src/components/map/TileMapView';
import type {
  KeyValueStorage,
  Services,
  TokenStore,
} from '../src/services/types';

export { createFakePushChannel, createTestEvent };

export function createMemoryStorage(
  storedItems: Record<string, string> = {},
): KeyValueStorage {
  const items = new Map(Object.entries(storedItems));
  return {
    getItem: async key => items.get(key) ?? null,
    getAllKeys: async () => [...items.keys()],
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}

/** A storage that refuses every new item, as on a phone without free space. */
export function createFullStorage(): KeyValueStorage {
  return {
    ...createMemoryStorage(),
    setItem: () => Promise.reject(new Error('database or disk is full')),
  };
}

export function createMemoryTokenStore(
  initialToken: string | null,
): TokenStore {
  let storedToken = initialToken;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async clearToken() {
      storedToken = null;
    },
  };
}

/** Device services that succeed. A test overrides the one whose outcome it checks. */
export const defaultServices: Omit<
  Services,
  'fetch' | 'storage' | 'tokenStore'
> = {
  apiUrl: 'https://api.test',
  appVersion: '0.0.0',
  deviceLanguages: ['en'],
  connectivity: { subscribe: () => () => {} },
  permissions: {
    check: async () => 'granted',
    request: async () => 'granted',
    openSettings: async () => {},
  },
  location: {
    getPosition: async () => ({
      outcome: 'found',
      position: { lat: 18.5074, lng: 73.8077 },
    }),
  },
  imagePicker: { pickImage: async () => ({ outcome: 'cancelled' }) },
  sharing: { shareText: async () => 'shared' },
  MapView: TileMapView,
  pushChannel: createFakePushChannel(),
  links: {
    openUrl: async () => 'opened',
    getInitialUrl: async () => null,
    subscribe: () => () => {},
  },
};
