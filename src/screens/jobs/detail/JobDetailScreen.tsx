import { useTranslation } from 'react-i18next';

import { useJobDetail } from '../../../api/jobs';
import { useProfile } from '../../../api/profile';
import { useIsBannerVisible } from '../../../components/ConnectionBanner';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { RootScreenProps } from '../../../navigation/types';
import { getHome } from '../getHome';
import { ApplicationSection } from './ApplicationSection';
import { ApplyBar } from './ApplyBar';
import { CommuteSection } from './CommuteSection';
import { CompanySection } from './CompanySection';
import { DescriptionSection } from './DescriptionSection';
import { JobDetailSkeleton } from './JobDetailSkeleton';
import { JobSummary } from './JobSummary';
import { MapLayout } from './MapLayout';
import { MatchSection } from './MatchSection';
import { PerksSection } from './PerksSection';
import { SafetySection } from './SafetySection';

export function JobDetailScreen({ route }: RootScreenProps<'JobDetail'>) {
  const { t } = useTranslation();
  const query = useJobDetail(route.params.jobId);
  const profile = useProfile().data;
  const isBannerVisible = useIsBannerVisible(query);
  const detail = query.data;

  if (!detail) {
    return (
      <Screen header={<ScreenHeader />}>
        <QueryView query={query} skeleton={<JobDetailSkeleton />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  const job = detail.card;
  return (
    <Screen
      key={job.id}
      // Without the banner, the map extends under the status bar.
      header={isBannerVisible ? undefined : false}
      query={query}
      footer={<ApplyBar detail={detail} />}
    >
      <MapLayout
        detail={detail}
        profile={profile}
        isUnderStatusBar={!isBannerVisible}
      >
        <JobSummary detail={detail} home={getHome(profile)} />
        {job.status === 'closed' && (
          <Notice
            tone="warning"
            icon="lock-outline"
            message={t('jobs:detail.closed')}
          />
        )}
        {detail.application_id && (
          <ApplicationSection applicationId={detail.application_id} />
        )}
        <CommuteSection detail={detail} />
        <MatchSection detail={detail} />
        <PerksSection perks={job.perks} />
        <DescriptionSection detail={detail} />
        <CompanySection company={job.company} />
        <SafetySection jobId={job.id} />
      </MapLayout>
    </Screen>
  );
}
