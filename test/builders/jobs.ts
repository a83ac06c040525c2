import type { JobCard, JobDetail } from '../../src/api/schema';

export function buildJobCard(overrides: Partial<JobCard> = {}): JobCard {
  return {
    id: 'job-1',
    title: 'Billing Executive',
    company: {
      id: 'company-1',
      name: 'Sahyadri Fresh Mart',
      is_verified: true,
      feedback_count: 0,
    },
    status: 'open',
    job_type: 'full_time',
    salary_min: 16_000,
    salary_max: 21_000,
    lat: 18.5182,
    lng: 73.8077,
    location_label: 'Erandwane, Pune, Maharashtra',
    distance_km: 1.2,
    commute: { minutes: 10, travel_mode: 'two_wheeler' },
    match_pct: 85,
    perks: ['meals'],
    published_at: '2027-01-04T06:00:00Z',
    is_saved: false,
    has_applied: false,
    ...overrides,
  };
}

export function buildJobDetail(overrides: Partial<JobDetail> = {}): JobDetail {
  return {
    card: buildJobCard(),
    description: 'Run the billing counter.',
    openings: 2,
    match: {
      matched_skills: ['Billing', 'Marathi', 'MS Excel'],
      missing_skills: ['Tally'],
      experience_years: 2,
      min_experience: 1,
      meets_experience: true,
      expected_salary: 20_000,
      meets_salary: true,
    },
    rank: {
      match_points: 42.5,
      feedback_points: 18,
      distance_points: 17.6,
      radius_km: 10,
    },
    monthly_commute: { travel_hours: 8.7, cost_inr: 262 },
    share_url: 'https://api.test/j/job-1?ref=K7M4QX2P',
    ...overrides,
  };
}

/** Returns items as the only page of a list. */
export function buildPage<Item>(items: Item[]) {
  return { items, next_cursor: null, total_count: items.length };
}
