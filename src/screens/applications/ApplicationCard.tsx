import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Application } from '../../api/schema';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { StageBadge } from '../../components/StageBadge';
import { StageTimeline } from '../../components/StageTimeline';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatTimeAgo } from '../../utils/dates';
import { NO_BREAK_SPACE } from '../../utils/format';
import { CallRecruiterButton } from './CallRecruiterButton';

/** Opens Job Detail. An application with an interview ahead also shows its timeline and the recruiter. */
export function ApplicationCard({ application }: { application: Application }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openJob = () =>
    navigation.navigate('JobDetail', { jobId: application.job_id });

  if (application.stage !== 'interview_scheduled') {
    return (
      <Card onPress={openJob}>
        <ApplicationSummary application={application} />
      </Card>
    );
  }
  return (
    <Card>
      <Touchable onPress={openJob}>
        <ApplicationSummary application={application} />
      </Touchable>
      <StageTimeline application={application} />
      <Row isWrapping>
        {application.recruiter && (
          <CallRecruiterButton
            recruiter={application.recruiter}
            style={styles.action}
          />
        )}
        <Button
          variant="secondary"
          label={t('applications:viewJob')}
          onPress={openJob}
          style={styles.action}
        />
      </Row>
    </Card>
  );
}

function ApplicationSummary({ application }: { application: Application }) {
  const { t } = useTranslation();
  const { job } = application;
  const distance = application.distance_km.toFixed(1);
  return (
    <Column gap="md">
      <Row gap="md">
        <Avatar
          name={job.company_name}
          imagePath={job.company_logo_url}
          shape="square"
        />
        <Column isFlexible>
          <Text variant="cardTitle" numberOfLines={2}>
            {job.title}
          </Text>
          <Row gap="xs">
            <Text
              variant="meta"
              color="textSecondary"
              numberOfLines={1}
              style={styles.shrinking}
            >
              {job.company_name}
            </Text>
            <Text variant="meta" color="textSecondary">
              {`·${NO_BREAK_SPACE}${t('common:km', { distance })}`}
            </Text>
          </Row>
        </Column>
      </Row>
      <Row isSpread isWrapping>
        <Row isWrapping style={styles.shrinking}>
          <StageBadge stage={application.stage} />
          {job.status === 'closed' && (
            <Badge icon="lock-outline" label={t('jobs:card.closed')} />
          )}
        </Row>
        <Text variant="meta" color="textSecondary">
          {t('applications:updated', {
            age: formatTimeAgo(t, application.updated_at),
          })}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  shrinking: { flexShrink: 1 },
});
