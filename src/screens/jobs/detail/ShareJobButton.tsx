import { useTranslation } from 'react-i18next';

import type { JobDetail } from '../../../api/schema';
import { IconButton } from '../../../components/IconButton';
import { formatSalaryRange } from '../../../utils/format';
import { getLocality } from '../../../utils/placeLabel';
import { useShareSheet } from '../../../utils/useShareSheet';

export function ShareJobButton({ detail }: { detail: JobDetail }) {
  const { t } = useTranslation();
  const shareText = useShareSheet(t('jobs:detail.shareUnavailable'));
  const job = detail.card;

  function shareJob() {
    const summary = t('jobs:detail.shareMessage', {
      title: job.title,
      company: job.company.name,
      location: getLocality(job.location_label),
      salary: formatSalaryRange(job.salary_min, job.salary_max),
    });
    shareText(`${summary}\n${detail.share_url}`);
  }

  return (
    <IconButton
      isRaised
      icon="share-variant"
      label={t('jobs:detail.share')}
      onPress={shareJob}
    />
  );
}
