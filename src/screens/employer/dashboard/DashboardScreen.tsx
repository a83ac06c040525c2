import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompany } from '../../../api/company';
import { useCompanyJobs } from '../../../api/companyJobs';
import type { Job } from '../../../api/schema';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { CompanyStatusNotice } from '../shared/CompanyStatusNotice';
import { JobActions } from '../shared/JobActions';
import { CompanyJobCard } from './CompanyJobCard';
import { DashboardHeader } from './DashboardHeader';
import { DashboardSkeleton } from './DashboardSkeleton';

export function DashboardScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: company, refetch: refetchCompany } = useCompany();
  const jobs = useCompanyJobs();
  const [menuJob, setMenuJob] = useState<Job>();
  const isHidden = company !== undefined && company.status !== 'verified';

  function refetchDashboard() {
    refetchCompany();
    return jobs.refetch();
  }

  function openJob({ id: jobId, status }: Job) {
    navigation.navigate(status === 'draft' ? 'EditJob' : 'Applicants', {
      jobId,
    });
  }

  const postButton = company?.status !== 'suspended' && (
    <Button
      icon="plus"
      label={t('employer:dashboard.postJob')}
      onPress={() => navigation.navigate('PostJob')}
    />
  );

  return (
    <Screen
      header={<DashboardHeader company={company} />}
      hasColoredHeader
      query={jobs}
    >
      <PagedList
        query={{ ...jobs, refetch: refetchDashboard }}
        getKey={job => job.id}
        header={
          <Column gap="md">
            {isHidden && <CompanyStatusNotice company={company} />}
            <Row isSpread isWrapping>
              <Text role="heading" variant="section">
                {t('employer:dashboard.title')}
              </Text>
              {postButton}
            </Row>
          </Column>
        }
        renderItem={job => (
          <CompanyJobCard
            job={job}
            isHidden={isHidden}
            onPress={() => openJob(job)}
            onOpenMenu={() => setMenuJob(job)}
          />
        )}
        skeleton={<DashboardSkeleton />}
        empty={
          <EmptyState
            icon="office-building"
            satelliteIcon="account"
            title={t('employer:dashboard.emptyTitle')}
            message={t('employer:dashboard.emptyBody')}
          />
        }
      />
      {menuJob && (
        <JobActions job={menuJob} onFinish={() => setMenuJob(undefined)} />
      )}
    </Screen>
  );
}
