import { hashKey } from '@tanstack/react-query';
import type { Control } from 'react-hook-form';

import { limits } from '../../../api/limits';
import type { Company, Job, JobInput, JobType } from '../../../api/schema';
import type { PickedLocation } from '../../../components/LocationPicker';
import { toLatinDigits } from '../../../utils/digits';
import { formatNumber } from '../../../utils/format';
import { parseRupees } from '../../../utils/parseRupees';
import { getOffice, getWorkplace } from '../shared/locations';

/** Typed numbers stay text until the form is submitted. */
export interface JobValues {
  title: string;
  description: string;
  skills: string[];
  min_experience: number;
  salary_min: string;
  salary_max: string;
  job_type: JobType;
  openings: string;
  workplace: PickedLocation;
  perks: string[];
  /** Typed but not yet added. It is saved with the other perks. */
  customPerk: string;
  /** Set by the first request to create the job. It is stored with the other values, so that a retry after a restart repeats it. */
  idempotencyKey?: string;
}

export interface JobFieldsProps {
  control: Control<JobValues>;
}

/** Returns the values of job, or the defaults of a new job at the office of company. */
export function toJobValues(company: Company, job?: Job): JobValues {
  return {
    title: job?.title ?? '',
    description: job?.description ?? '',
    skills: job?.skills ?? [],
    min_experience: job?.min_experience ?? 0,
    salary_min: job?.salary_min ? formatNumber(job.salary_min) : '',
    salary_max: job?.salary_max ? formatNumber(job.salary_max) : '',
    job_type: job?.job_type ?? 'full_time',
    openings: String(job?.openings ?? 1),
    workplace: job ? getWorkplace(job) : getOffice(company),
    perks: job?.perks ?? [],
    customPerk: '',
  };
}

/** Returns undefined unless text is a whole number within limits.Openings. */
export function parseOpenings(text: string): number | undefined {
  const digits = toLatinDigits(text).trim();
  const count = Number(digits);
  const { minimum, maximum } = limits.Openings;
  return /^\d+$/.test(digits) && count >= minimum && count <= maximum
    ? count
    : undefined;
}

/** An empty salary_min is 0, and an empty salary_max equals salary_min. Only a draft can be saved with either. */
export function toJobInput({
  workplace,
  customPerk,
  idempotencyKey: _idempotencyKey,
  ...values
}: JobValues) {
  const salaryMin = parseRupees(values.salary_min).amount ?? 0;
  return {
    ...values,
    salary_min: salaryMin,
    salary_max: parseRupees(values.salary_max).amount ?? salaryMin,
    openings: parseOpenings(values.openings),
    perks: [...new Set([...values.perks, customPerk.trim()])].filter(Boolean),
    lat: workplace.lat,
    lng: workplace.lng,
    location_label: workplace.label,
  } satisfies JobInput;
}

/** Reports whether both values would be sent as the same job. */
export function hasSameDetails(first: JobValues, second: JobValues): boolean {
  return hashKey([toJobInput(first)]) === hashKey([toJobInput(second)]);
}
