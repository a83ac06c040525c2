import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { readData, useApi } from './client';
import type { Commute, JobHistogram, paths, TravelMode } from './schema';

export type HistogramFilters = NonNullable<
  paths['/jobs/histogram']['get']['parameters']['query']
>;

/** Reads the job count and the commute for every radius. The centre defaults to the seeker's home. */
export function useJobHistogram(
  filters: HistogramFilters = {},
  { isEnabled = true } = {},
) {
  const api = useApi();
  return useQuery({
    queryKey: ['jobs', 'histogram', filters],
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
