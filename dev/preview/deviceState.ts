// The state of the simulated device. The dev panel writes it, and the phone frame reads it.
import type { PermissionStatus } from '../../src/services/types';
import type { Position } from '../../src/utils/geo';

export interface DeviceState {
  isOffline: boolean;
  locationPermission: PermissionStatus;
  /** Null makes the fix time out. */
  gpsPosition: Position | null;
}

const DEVICE_STATE_KEY = 'dev:device';
export const TOKEN_KEY = 'dev:token';
/** Holds the last text or URL that the phone handed to another app. */
export const OUTGOING_KEY = 'dev:outgoing';

export const apiUrl =
  new URLSearchParams(location.search).get('api') ??
  import.meta.env.VITE_API_URL ??
  'http://127.0.0.1:8080';

const defaultState: DeviceState = {
  isOffline: false,
  locationPermission: 'granted',
  gpsPosition: { lat: 19.1197, lng: 72.8468 },
};

export function readDeviceState(): DeviceState {
  return {
    ...defaultState,
    ...JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}'),
  };
}

export function updateDeviceState(changes: Partial<DeviceState>): void {
  localStorage.setItem(
    DEVICE_STATE_KEY,
    JSON.stringify({ ...readDeviceState(), ...changes }),
  );
}
