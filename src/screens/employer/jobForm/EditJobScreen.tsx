import { useTranslation } from 'react-i18next';

import { useCompany } from '../../../api/company';
import { useCompanyJob } from '../../../api/companyJobs';
import { LoadingScreen } from '../../../components/LoadingScreen';
import type { RootScreenProps } from '../../../navigation/types';
import { FormSectionsSkeleton } from '../shared/FormSectionsSkeleton';
import { JobForm } from './JobForm';

export function EditJobScreen({ route }: RootScreenProps<'EditJob'>) {
  const { t } = useTranslation();
  const company = useCompany();
  const job = useCompanyJob(route.params.jobId);
  const mode = route.params.isDuplicate ? 'duplicate' : 'edit';
  // The form reads the job once, and a cached copy may predate an edit from another phone.
  const isAwaitingJob = job.isFetching && !job.isFetchedAfterMount;
  return company.data && job.data && !isAwaitingJob ? (
    <JobForm company={company.data} mode={mode} source={job.data} />
  ) : (
    <LoadingScreen
      skeleton={<FormSectionsSkeleton />}
      title={t(`employer:form.heading.${mode}`)}
      query={company.data ? job : company}
    />
  );
}
