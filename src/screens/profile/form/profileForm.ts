import { ApiError } from '../../../api/errors';
import type {
  JobType,
  Profile,
  ProfileInput,
  TravelMode,
} from '../../../api/schema';
import type { PickedLocation } from '../../../components/LocationPicker';
import { formatNumber } from '../../../utils/format';
import { parseRupees } from '../../../utils/parseRupees';

/** The form behind onboarding and every profile editor. Fields have their API names, except `home`. */
export interface ProfileFormValues {
  name: string;
  email: string;
  skills: string[];
  experience_years: number;
  expected_salary: string;
  job_types: JobType[];
  home: PickedLocation | null;
  radius_km: number;
  travel_mode: TravelMode;
  current_commute_minutes: number;
  discoverable: boolean;
  referrer_code: string;
}

export const emptyProfileForm: ProfileFormValues = {
  name: '',
  email: '',
  skills: [],
  experience_years: 0,
  expected_salary: '',
  job_types: [],
  home: null,
  radius_km: 10,
  travel_mode: 'two_wheeler',
  current_commute_minutes: 0,
  discoverable: false,
  referrer_code: '',
};

export function toFormValues(profile: Profile): ProfileFormValues {
  const { home_lat: lat, home_lng: lng, home_label: label = '' } = profile;
  return {
    name: profile.name,
    email: profile.email ?? '',
    skills: profile.skills,
    experience_years: profile.experience_years,
    expected_salary: formatNumber(profile.expected_salary),
    job_types: profile.job_types,
    home: lat === undefined || lng === undefined ? null : { lat, lng, label },
    radius_km: profile.radius_km,
    travel_mode: profile.travel_mode,
    current_commute_minutes: profile.current_commute_minutes ?? 0,
    discoverable: profile.discoverable,
    referrer_code: '',
  };
}

/** Converts values that have passed validation. */
export function toProfileInput({
  home,
  expected_salary,
  referrer_code,
  ...values
}: ProfileFormValues): ProfileInput {
  return {
    ...values,
    expected_salary: parseRupees(expected_salary).amount!,
    home_lat: home?.lat,
    home_lng: home?.lng,
    home_label: home?.label || undefined,
    referrer_code: referrer_code.trim() || undefined,
  };
}

/** Points a refusal of any `home_*` field at the form field `home`. */
export function toFormError(error: unknown): unknown {
  if (error instanceof ApiError && error.field?.startsWith('home_')) {
    const { status, code, message } = error;
    return new ApiError(status, { code, message, field: 'home' });
  }
  return error;
}
