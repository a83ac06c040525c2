import Geolocation, {
  type GeoError,
  PositionError,
} from 'react-native-geolocation-service';

import type { Location, LocationResult } from '../types';

const FIX_TIMEOUT_MS = 15_000;
const MAX_FIX_AGE_MS = 60_000;

function toFailure({ code }: GeoError): LocationResult {
  switch (code) {
    case PositionError.PERMISSION_DENIED:
      return { outcome: 'denied' };
    case PositionError.TIMEOUT:
      return { outcome: 'timed_out' };
    default:
      return { outcome: 'unavailable' };
  }
}

export const location: Location = {
  getPosition: () =>
    new Promise(resolve =>
      Geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            outcome: 'found',
            position: { lat: coords.latitude, lng: coords.longitude },
          }),
        error => resolve(toFailure(error)),
        {
          enableHighAccuracy: true,
          timeout: FIX_TIMEOUT_MS,
          maximumAge: MAX_FIX_AGE_MS,
        },
      ),
    ),
};
