import cases from '../../testdata/ranking.json';
import { measureDistanceKm } from './geo';

test.each(cases.distance)('measures the shared case: $name', row => {
  const origin = { lat: row.origin[0], lng: row.origin[1] };
  const target = { lat: row.target[0], lng: row.target[1] };

  const distanceKm = measureDistanceKm(origin, target);

  expect(distanceKm).toBe(row.expected_distance_km);
  expect(distanceKm <= row.radius_km).toBe(row.expected_in_range);
});
