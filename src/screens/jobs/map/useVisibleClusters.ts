import {
  type ClusterView,
  type JobSearch,
  useJobClusters,
} from '../../../api/clusters';
import type { Bounds } from '../../../api/schema';
import type { Viewport } from '../../../services/map';
import { arrangeClusters } from './arrangeClusters';

function containsBounds(outer: Bounds, inner: Bounds): boolean {
  return (
    outer.south <= inner.south &&
    outer.west <= inner.west &&
    outer.north >= inner.north &&
    outer.east >= inner.east
  );
}

function toClusterView(viewport: Viewport, radiusBounds: Bounds): ClusterView {
  const zoom = Math.round(viewport.zoom);
  return containsBounds(viewport.bounds, radiusBounds)
    ? { zoom }
    : { zoom, bounds: viewport.bounds };
}

/** Returns the clusters to draw in viewport, which hold every job of search, and their query. */
export function useVisibleClusters(
  search: JobSearch,
  radiusBounds: Bounds,
  viewport: Viewport | undefined,
) {
  const query = useJobClusters(
    search,
    viewport && toClusterView(viewport, radiusBounds),
  );
  const clusters =
    viewport && query.data
      ? arrangeClusters(query.data.items, search, viewport.zoom)
      : [];
  return { query, clusters };
}
