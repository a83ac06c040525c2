import { useTranslation } from 'react-i18next';

import { useApplication } from '../../../api/applications';
import { Button } from '../../../components/Button';
import { RequestError } from '../../../components/ErrorMessage';
import { SkeletonBlock } from '../../../components/Skeleton';
import { StageTimeline } from '../../../components/StageTimeline';
import { Text } from '../../../components/Text';
import { CallRecruiterButton } from '../../applications/CallRecruiterButton';
import { Section } from './Section';

export function ApplicationSection({
  applicationId,
}: {
  applicationId: string;
}) {
  const { t } = useTranslation();
  const query = useApplication(applicationId);
  const application = query.data;

  function renderPendingState() {
    if (query.isPaused) {
      return <Text color="textSecondary">{t('common:error.offlineBody')}</Text>;
    }
    if (!query.error || query.isFetching) {
      return <SkeletonBlock height={46} />;
    }
    return (
      <>
        <RequestError error={query.error} />
        <Button
          variant="secondary"
          label={t('common:action.retry')}
          onPress={query.refetch}
        />
      </>
    );
  }

  return (
    <Section title={t('applications:yours')}>
      {application ? (
        <StageTimeline application={application} />
      ) : (
        renderPendingState()
      )}
      {application?.recruiter && (
        <CallRecruiterButton recruiter={application.recruiter} />
      )}
    </Section>
  );
}
