import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/connection';
import { useSetJobSaved } from '../../api/savedJobs';
import type { JobCard } from '../../api/schema';
import { IconButton } from '../../components/IconButton';
import { useToast } from '../../context/ToastContext';

interface SaveJobButtonProps {
  job: JobCard;
  isRaised?: boolean;
}

export function SaveJobButton({ job, isRaised }: SaveJobButtonProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const setSaved = useSetJobSaved(job.id);
  const unsavedColor = isRaised ? 'text' : 'textSecondary';
  return (
    <IconButton
      icon={job.is_saved ? 'heart' : 'heart-outline'}
      color={job.is_saved ? 'link' : unsavedColor}
      label={t(job.is_saved ? 'jobs:card.unsave' : 'jobs:card.save', {
        title: job.title,
      })}
      isRaised={isRaised}
      isDisabled={!isOnline}
      // The promise reports a failure even after the card has scrolled away.
      onPress={() => setSaved.mutateAsync(!job.is_saved).catch(toast.showError)}
    />
  );
}
