import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook, radius, sizes, spacing } from '../../../theme';
import { formatDayAndTime } from '../../../utils/dates';
import { CandidateSummary } from '../shared/CandidateSummary';
import { ApplicantButtons } from './ApplicantButtons';
import { ApplicantStageBadge } from './ApplicantStageBadge';
import type { ApplicantProps } from './useApplicantActions';

export function ApplicantCard({ application, actions }: ApplicantProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, applicant, stage, interview_at } = application;
  return (
    <Card>
      {applicant && (
        <Touchable
          onPress={() =>
            navigation.navigate('ApplicantDetail', { applicationId: id })
          }
        >
          <CandidateSummary
            candidate={applicant}
            distanceKm={application.distance_km}
            matchPct={application.match_pct}
            status={<ApplicantStageBadge stage={stage} />}
          />
        </Touchable>
      )}
      {stage === 'interview_scheduled' && (
        <Shortcut
          icon="calendar-clock-outline"
          text={
            interview_at
              ? formatDayAndTime(t, interview_at)
              : t('hiring:interview.noTime')
          }
          actionLabel={t('common:action.change')}
          onPress={() => actions.selectStage(application, stage)}
        />
      )}
      {application.can_record_feedback && (
        <Shortcut
          icon="star-outline"
          text={t('hiring:feedback.rating')}
          actionLabel={t('hiring:feedback.add')}
          onPress={() => actions.openFeedback(application)}
        />
      )}
      <ApplicantButtons application={application} actions={actions} />
    </Card>
  );
}

interface ShortcutProps {
  icon: IconName;
  text: string;
  actionLabel: string;
  onPress(): void;
}

function Shortcut({ icon, text, actionLabel, onPress }: ShortcutProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress}>
      <Row style={styles.shortcut}>
        <Icon name={icon} size={18} color="onTint" />
        <Text variant="metaMedium" color="onTint" style={styles.text}>
          {text}
        </Text>
        <Text variant="metaStrong" color="link">
          {actionLabel}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  shortcut: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  text: { flex: 1 },
}));
