import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { readData, useApi } from './client';
import { jobsKey } from './jobs';
import { limits } from './limits';
import type { Commute, JobHistogram, paths, TravelMode } from './schema';

type HistogramFilters = NonNullable<
  paths['/jobs/histogram']['get']['parameters']['query']
>;

/** Reads the job count and the commute for every radius. The centre defaults to the seeker's home. */
export function useJobHistogram(
  filters: HistogramFilters = {},
  { isEnabled = true } = {},
) {
  const api = useApi();
  return useQuery({
    queryKey: [...jobsKey, 'histogram', filters],
    queryFn: () =>
      readData(api.GET('/jobs/histogram', { params: { query: filters } })),
    enabled: isEnabled,
    placeholderData: isEnabled ? keepPreviousData : undefined,
  });
}

export function getJobCount(histogram: JobHistogram, radiusKm: number): number {
  return histogram.steps[radiusKm - 1].total_count;
}

/** Returns the one-way estimate to the edge of the circle. */
export function getCommute(
  histogram: JobHistogram,
  radiusKm: number,
  travelMode: TravelMode,
): Commute | undefined {
  return histogram.commute_tables.find(
    table => table.travel_mode === travelMode,
  )?.estimates[radiusKm - 1];
}

/** Returns the largest radius whose edge is at most maxMinutes away or, if none is, the smallest radius. */
export function findRadiusKm(
  histogram: JobHistogram,
  maxMinutes: number,
  travelMode: TravelMode,
): number {
  const reachableRadii = histogram.steps
    .map(step => step.radius_km)
    .filter(radiusKm => {
      const commute = getCommute(histogram, radiusKm, travelMode);
      return commute && commute.minutes <= maxMinutes;
    });
  return Math.max(limits.RadiusKm.minimum, ...reachableRadii);
}
