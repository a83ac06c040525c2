import { version } from '../../package.json';
import { TileMapView } from '../../src/components/map/TileMapView';
import type { PermissionName, Services } from '../../src/services/types';
import { createWebSocketPushChannel } from '../../src/services/webSocketPushChannel';
import { createFakePushChannel, createTestEvent } from '../fakePushChannel';
import {
  apiUrl,
  OUTGOING_KEY,
  readDeviceState,
  TOKEN_KEY,
} from './deviceState';
import { pickImageFile } from './imageFiles';

async function getPermissionStatus(name: PermissionName) {
  return name === 'location' ? readDeviceState().locationPermission : 'granted';
}

/** Records what a phone would hand to another app, for the dev panel and the tests. */
function recordOutgoing(text: string) {
  localStorage.setItem(OUTGOING_KEY, text);
}

// The phone gets the server's events, and a test event for each NotificationType posted to `dev:push`.
const pushChannel = createFakePushChannel(createWebSocketPushChannel(apiUrl));
new BroadcastChannel('dev:push').onmessage = event =>
  pushChannel.emit(createTestEvent(event.data));

export const previewServices: Services = {
  apiUrl,
  appVersion: version,
  deviceLanguages: navigator.languages.map(tag => tag.split('-')[0]),
  fetch: (request, init) =>
    readDeviceState().isOffline
      ? Promise.reject(new TypeError('the device is offline'))
      : fetch(request, init),
  tokenStore: {
    getToken: async () => localStorage.getItem(TOKEN_KEY),
    setToken: async token => localStorage.setItem(TOKEN_KEY, token),
    clearToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  storage: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
    getAllKeys: async () => Object.keys(localStorage),
  },
  connectivity: {
    subscribe(listener) {
      const notify = () => listener(!readDeviceState().isOffline);
      notify();
      addEventListener('storage', notify);
      return () => removeEventListener('storage', notify);
    },
  },
  permissions: {
    check: getPermissionStatus,
    request: getPermissionStatus,
    openSettings: async () => recordOutgoing('System settings'),
  },
  location: {
    async getPosition() {
      const { gpsPosition } = readDeviceState();
      return gpsPosition
        ? { outcome: 'found', position: gpsPosition }
        : { outcome: 'timed_out' };
    },
  },
  imagePicker: { pickImage: pickImageFile },
  sharing: {
    async shareText(message) {
      recordOutgoing(message);
      return 'shared';
    },
  },
  MapView: TileMapView,
  pushChannel,
  links: {
    async openUrl(url) {
      recordOutgoing(url);
      return 'opened';
    },
    getInitialUrl: async () => new URLSearchParams(location.search).get('link'),
    subscribe: () => () => {},
  },
};
