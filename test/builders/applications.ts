import type { Application, Invite } from '../../src/api/schema';
import { buildJobCard } from './jobs';

const CREATED_AT = '2027-01-04T06:00:00Z';

export function buildApplication(
  overrides: Partial<Application> = {},
): Application {
  const job = buildJobCard();
  return {
    id: 'application-1',
    job_id: job.id,
    stage: 'applied',
    allowed_stages: ['withdrawn'],
    match_pct: 85,
    distance_km: 1.2,
    created_at: CREATED_AT,
    updated_at: CREATED_AT,
    events: [{ stage: 'applied', created_at: CREATED_AT }],
    job: {
      title: job.title,
      status: job.status,
      company_name: job.company.name,
      location_label: job.location_label,
    },
    can_record_feedback: false,
    ...overrides,
  };
}

export function buildInvite(overrides: Partial<Invite> = {}): Invite {
  const job = buildJobCard();
  return {
    id: 'invite-1',
    job_id: job.id,
    seeker_id: 'user-1',
    status: 'sent',
    created_at: CREATED_AT,
    job,
    ...overrides,
  };
}
