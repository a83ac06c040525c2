import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplicants } from '../../../api/applicants';
import { useCompany } from '../../../api/company';
import { useCompanyJob } from '../../../api/companyJobs';
import { limits } from '../../../api/limits';
import type { ApplicantSort, Stage } from '../../../api/schema';
import { IconButton } from '../../../components/IconButton';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { RootScreenProps } from '../../../navigation/types';
import { getLocality } from '../../../utils/placeLabel';
import { CandidateListSkeleton } from '../shared/CandidateSkeletons';
import { CandidatesUnavailable } from '../shared/CandidatesUnavailable';
import { JobActions } from '../shared/JobActions';
import { countApplicants } from '../shared/stageCounts';
import { ApplicantCard } from './ApplicantCard';
import { FilledNotice } from './FilledNotice';
import { NoApplicants } from './NoApplicants';
import { StageFilter } from './StageFilter';
import { useApplicantActions } from './useApplicantActions';

export function ApplicantsScreen({ route }: RootScreenProps<'Applicants'>) {
  const { jobId } = route.params;
  const { t } = useTranslation();
  const [stage, setStage] = useState<Stage>();
  const [sort, setSort] = useState<ApplicantSort>('match');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isSuspended = useCompany().data?.status === 'suspended';
  const { data: job, refetch: refetchJob } = useCompanyJob(jobId);
  const applicants = useApplicants(jobId, { stage, sort });
  const { actions, dialogs } = useApplicantActions();
  const isSortable = (applicants.data?.pages[0].total_count ?? 0) > 1;

  function refetchApplicants() {
    refetchJob();
    return applicants.refetch();
  }

  const header = (
    <ScreenHeader
      title={job?.title}
      subtitle={job && getLocality(job.location_label)}
      action={
        job && (
          <IconButton
            icon="dots-vertical"
            label={t('employer:job.menu', { title: job.title })}
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
    />
  );
  const sortControl = (
    <SegmentedControl<ApplicantSort>
      options={limits.ApplicantSort.enum.map(value => ({
        value,
        label: t(`hiring:sort.${value}`),
      }))}
      value={sort}
      onChange={setSort}
    />
  );

  return (
    <Screen header={header} query={isSuspended ? undefined : applicants}>
      {isSuspended ? (
        <CandidatesUnavailable status="suspended" />
      ) : (
        <>
          {job && countApplicants(job.stage_counts) > 0 && (
            <StageFilter
              counts={job.stage_counts}
              value={stage}
              onChange={setStage}
            />
          )}
          {job && <FilledNotice job={job} />}
          <PagedList
            key={stage}
            query={{ ...applicants, refetch: refetchApplicants }}
            getKey={application => application.id}
            header={isSortable ? sortControl : undefined}
            renderItem={application => (
              <ApplicantCard application={application} actions={actions} />
            )}
            skeleton={<CandidateListSkeleton />}
            empty={
              <NoApplicants
                job={job}
                isFiltered={stage !== undefined}
                onClearFilter={() => setStage(undefined)}
              />
            }
          />
        </>
      )}
      {dialogs}
      {job && isMenuOpen && (
        <JobActions job={job} onFinish={() => setIsMenuOpen(false)} />
      )}
    </Screen>
  );
}
