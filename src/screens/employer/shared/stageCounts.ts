import type { StageCounts } from '../../../api/schema';

export function countApplicants(counts: StageCounts): number {
  return Object.values(counts).reduce((total, count) => total + count, 0);
}

/** Counts the applicants whom closing the job would reject. */
export function countActiveApplicants(counts: StageCounts): number {
  return (
    countApplicants(counts) - counts.hired - counts.rejected - counts.withdrawn
  );
}
