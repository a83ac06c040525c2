import type { Company, CompanyInput } from '../../../api/schema';
import type { PickedLocation } from '../../../components/LocationPicker';
import type { ImageFile } from '../../../services/types';
import { getOffice } from '../shared/locations';

export interface CompanyValues {
  name: string;
  gstin: string;
  recruiter_name: string;
  /** The form requires it, so it is null only before submission. */
  office: PickedLocation | null;
  /** Chosen in onboarding, and uploaded once the company exists. */
  logo: ImageFile | null;
}

export function toCompanyValues(company?: Company): CompanyValues {
  return {
    name: company?.name ?? '',
    gstin: company?.gstin ?? '',
    recruiter_name: company?.recruiter_name ?? '',
    office: company ? getOffice(company) : null,
    logo: null,
  };
}

export function toCompanyInput({
  office,
  logo: _logo,
  ...fields
}: CompanyValues): CompanyInput {
  if (!office) {
    throw new Error('values.office is null although the form requires it');
  }
  return {
    ...fields,
    office_lat: office.lat,
    office_lng: office.lng,
    office_label: office.label,
  };
}

/** Reports whether saving values would send company back to verification. */
export function needsNewVerification(
  company: Company,
  values: CompanyValues,
): boolean {
  return (
    company.status === 'verified' &&
    (values.name.trim() !== company.name ||
      values.gstin.trim().toUpperCase() !== (company.gstin ?? ''))
  );
}
