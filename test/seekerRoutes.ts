import type { JobCard } from '../src/api/schema';
import { buildJobCard, buildJobDetail, buildPage } from './builders/jobs';
import { buildHistogram, buildProfile } from './builders/profile';
import type { Routes } from './fakeApi';

/** The routes of a seeker whose feed holds jobs, and who has not yet applied or saved. */
export function createSeekerRoutes(jobs: JobCard[] = [buildJobCard()]): Routes {
  const details = jobs.map(card => buildJobDetail({ card }));
  return {
    'GET /profile': buildProfile(),
    'GET /jobs': buildPage(jobs),
    'GET /jobs/histogram': buildHistogram(),
    'GET /jobs/details': buildPage(details),
    'GET /applications': buildPage([]),
    'GET /invites': buildPage([]),
    'GET /saved-jobs': buildPage([]),
    ...Object.fromEntries(
      details.map(detail => [`GET /jobs/${detail.card.id}`, detail]),
    ),
  };
}
