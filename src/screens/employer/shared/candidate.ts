import type { Applicant } from '../../../api/schema';

/** What an applicant and a talent search result have in common. */
export type Candidate = Omit<Applicant, 'is_deleted' | 'phone'>;

/** Returns the skills of candidate, the matched ones first. */
export function listSkills(candidate: Candidate): string[] {
  return [...new Set([...candidate.matched_skills, ...candidate.skills])];
}
