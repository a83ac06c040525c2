import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompany } from '../../../api/company';
import { useOpenJobs } from '../../../api/companyJobs';
import type { Company } from '../../../api/schema';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { TabHeader } from '../../../components/ScreenHeader';
import type { EmployerTabParams } from '../../../navigation/types';
import { CandidatesUnavailable } from '../shared/CandidatesUnavailable';
import { JobChoiceSheet } from './JobChoiceSheet';
import { JobSelector } from './JobSelector';
import { TalentSearch } from './TalentSearch';
import { TalentSkeleton } from './TalentSkeleton';

export function TalentScreen({
  route,
  navigation,
}: BottomTabScreenProps<EmployerTabParams, 'Talent'>) {
  const { t } = useTranslation();
  const query = useCompany();
  return (
    <Screen header={<TabHeader title={t('hiring:talent.title')} />}>
      <QueryView query={query} skeleton={<TalentSkeleton />}>
        {company =>
          company.status === 'verified' ? (
            <JobTalentSearch
              company={company}
              jobId={route.params?.jobId}
              onSelectJob={jobId => navigation.setParams({ jobId })}
            />
          ) : (
            <CandidatesUnavailable status={company.status} />
          )
        }
      </QueryView>
    </Screen>
  );
}

interface JobTalentSearchProps {
  company: Company;
  /** Null searches without a job. Undefined, or a job that is no longer open, selects the first open job. */
  jobId?: string | null;
  onSelectJob(jobId: string | null): void;
}

function JobTalentSearch({
  company,
  jobId,
  onSelectJob,
}: JobTalentSearchProps) {
  const navigation = useNavigation();
  const query = useOpenJobs();
  const [isChoosing, setIsChoosing] = useState(false);
  const jobs = query.data ?? [];
  const job =
    jobId === null
      ? undefined
      : (jobs.find(({ id }) => id === jobId) ?? jobs.at(0));
  return (
    <QueryView query={query} skeleton={<TalentSkeleton />}>
      {() => (
        <>
          <TalentSearch
            key={job?.id}
            company={company}
            job={job}
            jobSelector={
              <JobSelector
                job={job}
                hasOpenJobs={jobs.length > 0}
                onChoose={() => setIsChoosing(true)}
                onPost={() => navigation.navigate('PostJob')}
              />
            }
          />
          <JobChoiceSheet
            isVisible={isChoosing}
            onClose={() => setIsChoosing(false)}
            jobs={jobs}
            value={job?.id ?? null}
            onChange={onSelectJob}
          />
        </>
      )}
    </QueryView>
  );
}
