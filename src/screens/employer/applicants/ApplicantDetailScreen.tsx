import { useTranslation } from 'react-i18next';

import { useApplicant } from '../../../api/applicants';
import { useCompany } from '../../../api/company';
import { useIsOnline } from '../../../api/connection';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow, ListSection } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Screen, ScrollContent } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { StageTimeline } from '../../../components/StageTimeline';
import { Text } from '../../../components/Text';
import { useRefreshControl } from '../../../components/useRefreshControl';
import type { RootScreenProps } from '../../../navigation/types';
import { formatDayAndTime } from '../../../utils/dates';
import { CandidateProfile } from '../shared/CandidateProfile';
import { CandidatesUnavailable } from '../shared/CandidatesUnavailable';
import { ApplicantButtons } from './ApplicantButtons';
import { ApplicantHeading } from './ApplicantHeading';
import { ApplicantSkeleton } from './ApplicantSkeleton';
import { FeedbackCard } from './FeedbackCard';
import { listForwardStages, stageIcons } from './stageOptions';
import {
  type ApplicantProps,
  useApplicantActions,
} from './useApplicantActions';

export function ApplicantDetailScreen({
  route,
}: RootScreenProps<'ApplicantDetail'>) {
  const { t } = useTranslation();
  const query = useApplicant(route.params.applicationId);
  const isSuspended = useCompany().data?.status === 'suspended';
  const refreshControl = useRefreshControl(query.refetch);
  const { actions, dialogs } = useApplicantActions();
  const header = (
    <ScreenHeader title={query.data?.job.title ?? t('hiring:applicantTitle')} />
  );

  if (isSuspended) {
    return (
      <Screen header={header}>
        <CandidatesUnavailable status="suspended" />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      query={query}
      footer={
        query.data?.applicant?.phone && (
          <ApplicantButtons application={query.data} actions={actions} />
        )
      }
    >
      <QueryView query={query} skeleton={<ApplicantSkeleton />}>
        {application => (
          <ScrollContent refreshControl={refreshControl}>
            <ApplicantHeading application={application} />
            <InterviewCard application={application} actions={actions} />
            {application.applicant?.is_deleted === false && (
              <Card>
                <CandidateProfile candidate={application.applicant} />
              </Card>
            )}
            <FeedbackCard application={application} actions={actions} />
            <LaterStages application={application} actions={actions} />
            <Card>
              <Text role="heading" variant="cardTitle">
                {t('hiring:history')}
              </Text>
              <StageTimeline application={{ events: application.events }} />
            </Card>
          </ScrollContent>
        )}
      </QueryView>
      {dialogs}
    </Screen>
  );
}

function InterviewCard({ application, actions }: ApplicantProps) {
  const { t } = useTranslation();
  const { stage, interview_at, interview_note } = application;
  if (stage !== 'interview_scheduled') {
    return null;
  }
  return (
    <Card>
      <ListRow
        icon={stageIcons[stage]}
        tone="violet"
        title={
          interview_at
            ? t('hiring:interview.at', {
                time: formatDayAndTime(t, interview_at),
              })
            : t('hiring:interview.noTime')
        }
        hint={interview_note}
      />
      <Button
        variant="secondary"
        label={t('hiring:interview.reschedule')}
        onPress={() => actions.selectStage(application, stage)}
      />
    </Card>
  );
}

/** Offers the allowed stages after the next one, which is the main button of the screen. */
function LaterStages({ application, actions }: ApplicantProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const stages = listForwardStages(application).slice(1);
  if (stages.length === 0) {
    return null;
  }
  return (
    <ListSection title={t('hiring:skipAhead')}>
      {stages.map(stage => (
        <ListRow
          key={stage}
          icon={stageIcons[stage]}
          title={t(`hiring:move.${stage}`)}
          disabled={!isOnline || actions.isSaving(application)}
          onPress={() => actions.selectStage(application, stage)}
        />
      ))}
    </ListSection>
  );
}
