import { type ReactNode, useState } from 'react';

import type { PermissionStatus } from '../../../src/services/types';
import {
  type DeviceState,
  readDeviceState,
  updateDeviceState,
} from '../deviceState';
import { Choice } from './Choice';

const GPS_POSITIONS: Record<string, DeviceState['gpsPosition']> = {
  'Andheri, Mumbai': { lat: 19.1197, lng: 72.8468 },
  'Kothrud, Pune': { lat: 18.5074, lng: 73.8077 },
  'Jayanagar, Bengaluru': { lat: 12.9299, lng: 77.5826 },
  'Lajpat Nagar, Delhi': { lat: 28.5677, lng: 77.2433 },
  'A village without jobs': { lat: 19.62, lng: 76.31 },
  'Outside India': { lat: 51.5, lng: -0.12 },
  'No fix (times out)': null,
};

const PERMISSION_STATUSES: PermissionStatus[] = [
  'granted',
  'denied',
  'blocked',
  'unavailable',
];

export function DeviceSection({ children }: { children: ReactNode }) {
  const [device, setDevice] = useState(readDeviceState);
  const positionNames = Object.keys(GPS_POSITIONS);

  function changeDevice(changes: Partial<DeviceState>) {
    updateDeviceState(changes);
    setDevice(readDeviceState());
  }

  return (
    <section>
      <h2>Device</h2>
      <label>
        Offline
        <input
          type="checkbox"
          checked={device.isOffline}
          onChange={event => changeDevice({ isOffline: event.target.checked })}
        />
      </label>
      <Choice
        label="GPS position"
        options={positionNames}
        value={positionNames.find(
          name => GPS_POSITIONS[name]?.lat === device.gpsPosition?.lat,
        )}
        onChange={name => changeDevice({ gpsPosition: GPS_POSITIONS[name] })}
      />
      <Choice
        label="Location permission"
        options={PERMISSION_STATUSES}
        value={device.locationPermission}
        onChange={locationPermission => changeDevice({ locationPermission })}
      />
      {children}
    </section>
  );
}
