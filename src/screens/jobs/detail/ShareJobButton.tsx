import { useTranslation } from 'react-i18next';

import type { JobDetail } from '../../../api/schema';
import { IconButton } from '../../../components/IconButton';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { formatSalaryRange } from '../../../utils/format';
import { getLocality } from '../../../utils/placeLabel';

export function ShareJobButton({ detail }: { detail: JobDetail }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const toast = useToast();
  const job = detail.card;

  async function shareJob() {
    const summary = t('jobs:detail.shareMessage', {
      title: job.title,
      company: job.company.name,
      location: getLocality(job.location_label),
      salary: formatSalaryRange(job.salary_min, job.salary_max),
    });
    const outcome = await sharing.shareText(`${summary}\n${detail.share_url}`);
    if (outcome === 'unavailable') {
      toast.showError(t('jobs:detail.shareUnavailable'));
    }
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
