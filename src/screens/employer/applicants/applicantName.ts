import type { TFunction } from 'i18next';

import type { Application } from '../../../api/schema';

export function getApplicantName(
  t: TFunction,
  application: Application,
): string {
  return application.applicant?.name || t('hiring:candidate.deleted');
}
