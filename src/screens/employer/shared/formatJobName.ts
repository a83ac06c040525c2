import type { Job } from '../../../api/schema';
import { getLocality } from '../../../utils/placeLabel';

/** Returns "Cashier · Baner". The branches of a company post jobs with the same title. */
export function formatJobName(job: Job): string {
  return `${job.title} · ${getLocality(job.location_label)}`;
}
