import type { Company, CompanyStatus } from '../../../api/schema';
import type { IconName } from '../../../components/Icon';
import type { Tone } from '../../../theme';

/** `returned` is a pending company that staff have asked to correct something. */
type ReviewStatus = CompanyStatus | 'returned';

export function getReviewStatus(company: Company): ReviewStatus {
  return company.status === 'pending' && company.return_reason
    ? 'returned'
    : company.status;
}

export const reviewStatusStyles: Record<
  ReviewStatus,
  { icon: IconName; tone: Tone }
> = {
  pending: { icon: 'clock-outline', tone: 'warning' },
  returned: { icon: 'file-edit-outline', tone: 'warning' },
  verified: { icon: 'check-decagram', tone: 'success' },
  suspended: { icon: 'alert-octagon-outline', tone: 'error' },
};
