import type { Company, Job } from '../../../api/schema';
import type { PickedLocation } from '../../../components/LocationPicker';
import type { Position } from '../../../utils/geo';

export function getOffice(company: Company): PickedLocation {
  return {
    lat: company.office_lat,
    lng: company.office_lng,
    label: company.office_label,
  };
}

export function getWorkplace(job: Job): PickedLocation {
  return { lat: job.lat, lng: job.lng, label: job.location_label };
}

export function isSamePosition(first: Position, second: Position): boolean {
  return first.lat === second.lat && first.lng === second.lng;
}
