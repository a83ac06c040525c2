import fc from 'fast-check';

import { KOTHRUD } from '../../../test/builders/map';
import { measureDistanceKm } from '../../utils/geo';
import {
  fitCamera,
  getCircleBounds,
  getViewport,
  MAX_FIT_ZOOM,
  toPosition,
  toViewPoint,
  toWorldPoint,
  zoomCamera,
} from './camera';
import { listTiles } from './tiles';

const SIZE = { width: 390, height: 500 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

const positions = fc.record({
  lat: fc.double({ min: 6.5, max: 37.5, noNaN: true }),
  lng: fc.double({ min: 68, max: 97.5, noNaN: true }),
});
const radii = fc.integer({ min: 1, max: 50 });

test('a position survives projection and its inverse', () => {
  fc.assert(
    fc.property(positions, position => {
      const { lat, lng } = toPosition(toWorldPoint(position));

      expect(lat).toBeCloseTo(position.lat, 8);
      expect(lng).toBeCloseTo(position.lng, 8);
    }),
    { seed: 1 },
  );
});

test('the bounds of a circle lie one radius from its centre', () => {
  const { north, east } = getCircleBounds({ center: KOTHRUD, radiusKm: 10 });

  expect(measureDistanceKm(KOTHRUD, { ...KOTHRUD, lat: north })).toBe(10);
  expect(measureDistanceKm(KOTHRUD, { ...KOTHRUD, lng: east })).toBe(10);
});

test('fitted bounds span the narrower side of the view', () => {
  fc.assert(
    fc.property(positions, radii, (center, radiusKm) => {
      const bounds = getCircleBounds({ center, radiusKm });

      const viewport = getViewport(fitCamera(bounds, SIZE, NO_PADDING), SIZE);

      expect(viewport.bounds.west).toBeCloseTo(bounds.west, 6);
      expect(viewport.bounds.east).toBeCloseTo(bounds.east, 6);
      expect(viewport.bounds.north).toBeGreaterThan(bounds.north);
    }),
    { seed: 1 },
  );
});

test('fitted bounds stay above the bottom padding', () => {
  const bounds = getCircleBounds({ center: KOTHRUD, radiusKm: 5 });

  const camera = fitCamera(bounds, SIZE, { ...NO_PADDING, bottom: 300 });

  const southernPoint = toWorldPoint({ ...KOTHRUD, lat: bounds.south });
  expect(toViewPoint(southernPoint, camera, SIZE).y).toBeCloseTo(200);
});

test('bounds around one point fit at a finite zoom', () => {
  const bounds = getCircleBounds({ center: KOTHRUD, radiusKm: 0 });

  expect(fitCamera(bounds, SIZE).zoom).toBe(MAX_FIT_ZOOM);
});

test('zooming keeps the point under the focus in place', () => {
  const point = toWorldPoint(KOTHRUD);
  const camera = { x: point.x - 0.0001, y: point.y + 0.0001, zoom: 12 };
  const before = toViewPoint(point, camera, SIZE);
  const focus = { x: before.x - SIZE.width / 2, y: before.y - SIZE.height / 2 };

  const after = toViewPoint(point, zoomCamera(camera, 1.5, focus), SIZE);

  expect(after.x).toBeCloseTo(before.x);
  expect(after.y).toBeCloseTo(before.y);
});

test('no tile beyond the edge of the world is listed', () => {
  expect(listTiles({ x: 0, y: 1, zoom: 4 }, SIZE)).toEqual([
    { z: 4, x: 0, y: 15 },
  ]);
});
