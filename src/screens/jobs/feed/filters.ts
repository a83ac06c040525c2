import type { JobFilters } from '../../../api/jobs';
import { limits } from '../../../api/limits';
import type { JobType } from '../../../api/schema';
import { toggleItem } from '../../../utils/toggleItem';

/** Counts the choices of the filter sheet, which exclude the keyword. */
export function countFilters(filters: JobFilters): number {
  return (filters.type?.length ?? 0) + (filters.min_salary ? 1 : 0);
}

/** Adds or removes type. Equal selections give equal values, so that they share one cached feed. */
export function toggleJobType(
  selectedTypes: JobType[] = [],
  type: JobType,
): JobType[] | undefined {
  const toggledTypes = toggleItem(selectedTypes, type);
  const types = limits.JobType.enum.filter(option =>
    toggledTypes.includes(option),
  );
  return types.length > 0 ? types : undefined;
}
