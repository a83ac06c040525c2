import { useTranslation } from 'react-i18next';

import { useCompany } from '../../../api/company';
import type { Job } from '../../../api/schema';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useOpenTalentSearch } from '../shared/useOpenTalentSearch';

interface NoApplicantsProps {
  job?: Job;
  isFiltered: boolean;
  onClearFilter(): void;
}

export function NoApplicants({
  job,
  isFiltered,
  onClearFilter,
}: NoApplicantsProps) {
  const { t } = useTranslation();
  const openTalentSearch = useOpenTalentSearch();
  const isVerified = useCompany().data?.status === 'verified';

  if (isFiltered) {
    return (
      <EmptyState icon="filter-outline" title={t('hiring:empty.stage')}>
        <Button
          variant="secondary"
          label={t('hiring:empty.showAll')}
          onPress={onClearFilter}
        />
      </EmptyState>
    );
  }
  if (job?.status !== 'open') {
    return (
      <EmptyState
        icon="briefcase-off-outline"
        title={t('hiring:empty.closed')}
      />
    );
  }
  return (
    <EmptyState
      icon="office-building"
      satelliteIcon="account"
      title={t('hiring:empty.title')}
      message={t(isVerified ? 'hiring:empty.body' : 'hiring:empty.pending')}
    >
      {isVerified && (
        <Button
          icon="account-search-outline"
          label={t('employer:action.findPeople')}
          onPress={() => openTalentSearch(job.id)}
        />
      )}
    </EmptyState>
  );
}
