import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Job } from '../../../api/schema';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../theme';

interface JobSelectorProps {
  job?: Job;
  hasOpenJobs: boolean;
  onChoose(): void;
  onPost(): void;
}

/** Names the job that invites are for, or leads to one. */
export function JobSelector({
  job,
  hasOpenJobs,
  onChoose,
  onPost,
}: JobSelectorProps) {
  const { t } = useTranslation();
  const prompt = t(
    hasOpenJobs ? 'hiring:talent.chooseToInvite' : 'hiring:talent.postToInvite',
  );
  return (
    <Touchable
      onPress={hasOpenJobs ? onChoose : onPost}
      style={styles.selector}
    >
      <Text
        variant="bodyMedium"
        color="link"
        numberOfLines={job ? 1 : 2}
        style={styles.label}
      >
        {job ? t('hiring:talent.forJob', { title: job.title }) : prompt}
      </Text>
      <Icon
        name={hasOpenJobs ? 'chevron-down' : 'chevron-right'}
        size={20}
        color="link"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  selector: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
