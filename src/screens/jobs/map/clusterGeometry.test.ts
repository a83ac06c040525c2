import { buildCluster, KOTHRUD } from '../../../../test/builders/map';
import { fitCamera } from '../../../components/map/camera';
import {
  getPinPosition,
  getZoomTarget,
  measureDistanceDp,
} from './clusterGeometry';

test('a pin away from home stays on its position', () => {
  const cluster = buildCluster({ lat: 18.6 });

  expect(getPinPosition(cluster, [cluster], KOTHRUD, 11)).toMatchObject({
    lat: 18.6,
    lng: KOTHRUD.lng,
  });
});

test('a pin on home moves clear of the home pin and of its neighbour', () => {
  const onHome = buildCluster({ lat: KOTHRUD.lat + 0.001 });
  const neighbour = buildCluster({ lat: KOTHRUD.lat + 0.045 });

  const position = getPinPosition(onHome, [onHome, neighbour], KOTHRUD, 11);

  expect(measureDistanceDp(position, KOTHRUD, 11)).toBeGreaterThan(40);
  expect(measureDistanceDp(position, neighbour, 11)).toBeGreaterThan(48);
});

test('a cluster that is wider than a small map still zooms in', () => {
  const cluster = buildCluster({
    bounds: { south: 18.4, west: 73.7, north: 18.6, east: 73.9 },
  });

  const camera = fitCamera(getZoomTarget(cluster, 11), {
    width: 220,
    height: 220,
  });

  expect(camera.zoom).toBeGreaterThan(12);
});
