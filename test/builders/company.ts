import type {
  Applicant,
  Application,
  Company,
  Job,
  StageCounts,
  Talent,
} from '../../src/api/schema';
import { buildApplication } from './applications';

export function buildCompany(overrides: Partial<Company> = {}): Company {
  return {
    id: 'company-1',
    name: 'Arogya Medicals',
    office_lat: 18.5074,
    office_lng: 73.8077,
    office_label: 'Kothrud, Pune, Maharashtra',
    recruiter_name: 'Rekha Joshi',
    status: 'verified',
    feedback_count: 0,
    open_job_count: 1,
    unreviewed_applicant_count: 0,
    ...overrides,
  };
}

export function buildStageCounts(
  overrides: Partial<StageCounts> = {},
): StageCounts {
  return {
    applied: 0,
    shortlisted: 0,
    interview_scheduled: 0,
    interviewed: 0,
    offered: 0,
    hired: 0,
    rejected: 0,
    withdrawn: 0,
    ...overrides,
  };
}

export function buildCompanyJob(overrides: Partial<Job> = {}): Job {
  const company = buildCompany();
  return {
    id: 'job-1',
    company_id: company.id,
    title: 'Billing Executive',
    description: 'Run the billing counter.',
    skills: ['Billing'],
    min_experience: 1,
    salary_min: 16_000,
    salary_max: 21_000,
    job_type: 'full_time',
    openings: 3,
    lat: company.office_lat,
    lng: company.office_lng,
    location_label: company.office_label,
    perks: ['meals'],
    status: 'open',
    updated_at: '2027-01-04T06:00:00Z',
    stage_counts: buildStageCounts(),
    ...overrides,
  };
}

const candidate = {
  name: 'Priya Kale',
  skills: ['Tally', 'Billing'],
  matched_skills: ['Billing'],
  experience_years: 2,
  expected_salary: 20_000,
  job_types: [],
};

export function buildApplicant(overrides: Partial<Applicant> = {}): Applicant {
  return {
    ...candidate,
    is_deleted: false,
    phone: '+919100000002',
    ...overrides,
  };
}

/** Returns an application as its recruiter sees it. */
export function buildReceivedApplication(
  overrides: Partial<Application> = {},
): Application {
  return buildApplication({
    applicant: buildApplicant(),
    allowed_stages: [
      'shortlisted',
      'interview_scheduled',
      'interviewed',
      'offered',
      'hired',
      'rejected',
    ],
    ...overrides,
  });
}

export function buildTalent(overrides: Partial<Talent> = {}): Talent {
  return {
    ...candidate,
    user_id: 'seeker-1',
    distance_km: 2.1,
    match_pct: 88,
    is_invited: false,
    has_applied: false,
    ...overrides,
  };
}
