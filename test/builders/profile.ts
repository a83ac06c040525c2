import { limits } from '../../src/api/limits';
import type { JobHistogram, Place, Profile } from '../../src/api/schema';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    user_id: 'user-1',
    name: 'Priya Kale',
    skills: ['Billing', 'Customer service'],
    experience_years: 2,
    expected_salary: 20000,
    job_types: ['full_time'],
    home_lat: 18.5074,
    home_lng: 73.8077,
    home_label: 'Kothrud, Pune, Maharashtra',
    radius_km: 10,
    discoverable: false,
    travel_mode: 'two_wheeler',
    referral_code: 'K7M4QX2P',
    ...overrides,
  };
}

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    label: 'Kothrud, Pune, Maharashtra',
    name: 'Kothrud',
    lat: 18.5074,
    lng: 73.8077,
    is_city_fallback: false,
    ...overrides,
  };
}

/** Each kilometre adds jobsPerKm jobs, and 15 minutes on foot or 4 by any other mode. */
export function buildHistogram(jobsPerKm = 3): JobHistogram {
  const radii = Array.from({ length: 50 }, (_, index) => index + 1);
  return {
    steps: radii.map(radiusKm => ({
      radius_km: radiusKm,
      total_count: radiusKm * jobsPerKm,
    })),
    nearest_km: jobsPerKm > 0 ? 0.5 : undefined,
    commute_tables: limits.TravelMode.enum.map(mode => ({
      travel_mode: mode,
      estimates: radii.map(radiusKm => ({
        minutes: radiusKm * (mode === 'walk' ? 15 : 4),
        travel_mode: mode,
      })),
    })),
  };
}
