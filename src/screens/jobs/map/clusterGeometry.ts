import type { ClusterView } from '../../../api/clusters';
import type { Bounds, JobCluster } from '../../../api/schema';
import {
  getViewport,
  getWorldSize,
  toPosition,
  toWorldPoint,
} from '../../../components/map/camera';
import type { Viewport } from '../../../services/map';
import type { Position } from '../../../utils/geo';

/** The server spaces pins for a whole zoom level. They also fit at a slightly lower zoom. */
const ZOOM_TOLERANCE = 0.4;
const HOME_CLEARANCE_DP = 42;
const PIN_CLEARANCE_DP = 50;
const DIRECTION_COUNT = 12;
/** Less than half of the smallest map, so that fitting an area of this size always zooms in. */
const MAX_ZOOM_TARGET_SIZE = { width: 90, height: 90 };

function containsBounds(outer: Bounds, inner: Bounds): boolean {
  return (
    outer.south <= inner.south &&
    outer.west <= inner.west &&
    outer.north >= inner.north &&
    outer.east >= inner.east
  );
}

export function toClusterView(
  { zoom, bounds }: Viewport,
  radiusBounds: Bounds,
): ClusterView {
  return {
    zoom: Math.floor(zoom + ZOOM_TOLERANCE),
    bounds: containsBounds(bounds, radiusBounds) ? undefined : bounds,
  };
}

export function measureDistanceDp(
  from: Position,
  to: Position,
  zoom: number,
): number {
  const [start, end] = [toWorldPoint(from), toWorldPoint(to)];
  return Math.hypot(end.x - start.x, end.y - start.y) * getWorldSize(zoom);
}

/** Returns where to draw cluster. One that would cover the home pin moves to the emptiest side of it. */
export function getPinPosition(
  cluster: JobCluster,
  clusters: JobCluster[],
  home: Position,
  zoom: number,
): Position {
  if (measureDistanceDp(cluster, home, zoom) >= HOME_CLEARANCE_DP) {
    return cluster;
  }
  const others = clusters.filter(other => other !== cluster);
  const { x, y } = toWorldPoint(home);
  const distance = HOME_CLEARANCE_DP / getWorldSize(zoom);
  const candidates = Array.from({ length: DIRECTION_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / DIRECTION_COUNT;
    const position = toPosition({
      x: x + distance * Math.sin(angle),
      y: y - distance * Math.cos(angle),
    });
    const distances = others.map(other =>
      measureDistanceDp(position, other, zoom),
    );
    // Among positions with enough clearance, the nearest to the true one wins.
    const clearance = Math.min(PIN_CLEARANCE_DP, ...distances);
    return {
      position,
      clearance,
      displacement: measureDistanceDp(position, cluster, zoom),
    };
  });
  candidates.sort(
    (first, second) =>
      second.clearance - first.clearance ||
      first.displacement - second.displacement,
  );
  return candidates[0].position;
}

/** Returns the bounds to fit when cluster is tapped: its own, cut down around its pin if they are large. */
export function getZoomTarget(cluster: JobCluster, zoom: number): Bounds {
  const limit = getViewport(
    { ...toWorldPoint(cluster), zoom },
    MAX_ZOOM_TARGET_SIZE,
  ).bounds;
  return {
    south: Math.max(cluster.bounds.south, limit.south),
    west: Math.max(cluster.bounds.west, limit.west),
    north: Math.min(cluster.bounds.north, limit.north),
    east: Math.min(cluster.bounds.east, limit.east),
  };
}
