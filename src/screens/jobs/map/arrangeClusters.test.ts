import fc from 'fast-check';

import { buildCluster, KOTHRUD } from '../../../../test/builders/map';
import type { JobCluster } from '../../../api/schema';
import { arrangeClusters, measureOffset, PIN_SPACING } from './arrangeClusters';

const offsets = fc.double({ min: -0.1, max: 0.1, noNaN: true });
const clusterLists = fc.array(
  fc
    .tuple(offsets, offsets, fc.integer({ min: 1, max: 500 }))
    .map(([north, east, count]) =>
      buildCluster({
        lat: KOTHRUD.lat + north,
        lng: KOTHRUD.lng + east,
        job_count: count,
      }),
    ),
  { maxLength: 30 },
);
const zooms = fc.integer({ min: 8, max: 16 });

function countJobs(clusters: JobCluster[]) {
  return clusters.reduce((sum, cluster) => sum + cluster.job_count, 0);
}

test('keeps every job', () => {
  fc.assert(
    fc.property(clusterLists, zooms, (clusters, zoom) => {
      expect(countJobs(arrangeClusters(clusters, KOTHRUD, zoom))).toBe(
        countJobs(clusters),
      );
    }),
    { seed: 1 },
  );
});

test('leaves no two pins overlapping', () => {
  fc.assert(
    fc.property(clusterLists, zooms, (clusters, zoom) =>
      arrangeClusters(clusters, KOTHRUD, zoom).every((cluster, index, all) =>
        all.slice(0, index).every(other => {
          const { x, y } = measureOffset(cluster, other, zoom);
          return Math.abs(x) >= PIN_SPACING.x || Math.abs(y) >= PIN_SPACING.y;
        }),
      ),
    ),
    { seed: 1 },
  );
});

test('merges two close jobs into a cluster that covers both', () => {
  const jobs = [
    buildCluster({ lat: 18.55, job_id: 'job-1', salary_max: 15_000 }),
    buildCluster({ lat: 18.551, job_id: 'job-2', salary_max: 30_000 }),
  ];

  const [merged] = arrangeClusters(jobs, KOTHRUD, 11);

  expect(merged).toMatchObject({
    job_count: 2,
    salary_max: 30_000,
    is_single_spot: false,
    bounds: { south: 18.55, north: 18.551 },
  });
  expect(merged.job_id).toBeUndefined();
});

test('moves a pin off the home pin', () => {
  const [moved] = arrangeClusters([buildCluster(KOTHRUD)], KOTHRUD, 11);

  expect(measureOffset(KOTHRUD, moved, 11).x).toBeGreaterThan(40);
});
