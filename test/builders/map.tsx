import { Text } from 'react-native';

import type { JobCluster } from '../../src/api/schema';
import { getCircleBounds } from '../../src/components/map/camera';
import type { MapViewProps } from '../../src/services/map';

export const KOTHRUD = { lat: 18.5074, lng: 73.8077 };

/** Returns the props of an interactive map with a circle, a line, a home marker and a pressable job marker. */
export function buildMapProps(overrides: Partial<MapViewProps> = {}) {
  const circle = { center: KOTHRUD, radiusKm: 5 };
  const workplace = { lat: 18.52, lng: 73.83 };
  return {
    tileUrlTemplate: 'https://api.test/tiles/light/{z}/{x}/{y}',
    bounds: getCircleBounds(circle),
    circle,
    line: { from: KOTHRUD, to: workplace },
    markers: [
      { id: 'home', position: KOTHRUD, label: 'Home', content: <Text>H</Text> },
      {
        id: 'job',
        position: workplace,
        label: 'Job',
        content: <Text>J</Text>,
        onPress: jest.fn(),
      },
    ],
    isInteractive: true,
    ...overrides,
    onViewportChange: jest.fn(),
    onPress: jest.fn(),
  };
}

export function buildCluster(overrides: Partial<JobCluster> = {}): JobCluster {
  const { lat = KOTHRUD.lat, lng = KOTHRUD.lng } = overrides;
  return {
    lat,
    lng,
    job_count: 1,
    bounds: { south: lat, west: lng, north: lat, east: lng },
    is_single_spot: true,
    salary_max: 18_000,
    ...overrides,
  };
}
