import { useTranslation } from 'react-i18next';

import { useCompany } from '../../../api/company';
import { LoadingScreen } from '../../../components/LoadingScreen';
import { FormSectionsSkeleton } from '../shared/FormSectionsSkeleton';
import { JobForm } from './JobForm';

export function PostJobScreen() {
  const { t } = useTranslation();
  const company = useCompany();
  return company.data ? (
    <JobForm company={company.data} mode="post" />
  ) : (
    <LoadingScreen
      title={t('employer:form.heading.post')}
      query={company}
      skeleton={<FormSectionsSkeleton />}
    />
  );
}
