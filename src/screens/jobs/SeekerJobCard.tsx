import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import type { JobCard as Job } from '../../api/schema';
import { JobCard } from '../../components/JobCard';
import { SaveJobButton } from './SaveJobButton';

interface SeekerJobCardProps {
  job: Job;
  /** A compact card has no Save button. */
  isCompact?: boolean;
}

/** A JobCard that opens Job Detail and can be saved. It renders again only when its job changes. */
export const SeekerJobCard = memo(({ job, isCompact }: SeekerJobCardProps) => {
  const navigation = useNavigation();
  return (
    <JobCard
      job={job}
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
      isCompact={isCompact}
      action={!isCompact && <SaveJobButton key={job.id} job={job} />}
    />
  );
});
