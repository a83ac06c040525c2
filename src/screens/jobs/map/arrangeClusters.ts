import type { Bounds, JobCluster } from '../../../api/schema';
import {
  getWorldSize,
  type Point,
  toPosition,
  toWorldPoint,
} from '../../../components/map/camera';
import type { Position } from '../../../utils/geo';

/** The room that one pin needs, in dp. */
export const PIN_SPACING = { x: 58, y: 44 };
const HOME_CLEARANCE_DP = 44;

/** Returns clusters whose pins cover neither each other nor the home pin at zoom. No job is dropped. */
export function arrangeClusters(
  clusters: JobCluster[],
  home: Position,
  zoom: number,
): JobCluster[] {
  const arranged: JobCluster[] = [];
  const largestFirst = [...clusters].sort(
    (first, second) => second.job_count - first.job_count,
  );
  for (const original of largestFirst) {
    const cluster = { ...original, ...moveClearOfHome(original, home, zoom) };
    const overlapIndex = arranged.findIndex(other => {
      const offset = measureOffset(other, cluster, zoom);
      return (
        Math.abs(offset.x) < PIN_SPACING.x && Math.abs(offset.y) < PIN_SPACING.y
      );
    });
    if (overlapIndex === -1) {
      arranged.push(cluster);
    } else {
      arranged[overlapIndex] = mergeClusters(arranged[overlapIndex], cluster);
    }
  }
  return arranged;
}

/** Returns the offset between two positions in dp. */
export function measureOffset(
  from: Position,
  to: Position,
  zoom: number,
): Point {
  const [start, end] = [toWorldPoint(from), toWorldPoint(to)];
  const worldSize = getWorldSize(zoom);
  return { x: (end.x - start.x) * worldSize, y: (end.y - start.y) * worldSize };
}

function moveClearOfHome(
  position: Position,
  home: Position,
  zoom: number,
): Position {
  const offset = measureOffset(home, position, zoom);
  if (Math.hypot(offset.x, offset.y) >= HOME_CLEARANCE_DP) {
    return position;
  }
  const angle = Math.atan2(offset.y, offset.x);
  const distance = HOME_CLEARANCE_DP / getWorldSize(zoom);
  const { x, y } = toWorldPoint(home);
  return toPosition({
    x: x + distance * Math.cos(angle),
    y: y + distance * Math.sin(angle),
  });
}

/** The result keeps the position of larger, so it overlaps no further pin. */
function mergeClusters(larger: JobCluster, smaller: JobCluster): JobCluster {
  return {
    lat: larger.lat,
    lng: larger.lng,
    job_count: larger.job_count + smaller.job_count,
    salary_max: Math.max(larger.salary_max, smaller.salary_max),
    bounds: mergeBounds(larger.bounds, smaller.bounds),
    is_single_spot: false,
  };
}

function mergeBounds(first: Bounds, second: Bounds): Bounds {
  return {
    south: Math.min(first.south, second.south),
    west: Math.min(first.west, second.west),
    north: Math.max(first.north, second.north),
    east: Math.max(first.east, second.east),
  };
}
