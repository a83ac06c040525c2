import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { JobDetail } from '../../../api/schema';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { getMatchLevel, MatchRing } from '../../../components/MatchRing';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { createStylesHook, spacing } from '../../../theme';
import { formatRupees } from '../../../utils/format';
import { RankSheet } from './RankSheet';

export function MatchSection({ detail }: { detail: JobDetail }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { card: job, match, rank } = detail;
  const years = t('common:years', { count: match.experience_years });
  // A screen reader cannot tell the two kinds of badge apart.
  const skillsLabel = [
    ...match.matched_skills.map(skill => t('jobs:match.hasSkill', { skill })),
    ...match.missing_skills.map(skill => t('jobs:match.lacksSkill', { skill })),
  ].join(', ');
  return (
    <Card>
      <Row gap="md">
        <MatchRing percent={job.match_pct} size={56} />
        <Column isFlexible>
          <Text role="heading" variant="cardTitle">
            {t(`jobs:match.${getMatchLevel(job.match_pct)}`)}
          </Text>
          <Text variant="meta" color="textSecondary">
            {t('jobs:match.skillCount', {
              matched: match.matched_skills.length,
              count: match.matched_skills.length + match.missing_skills.length,
            })}
          </Text>
        </Column>
      </Row>
      <Row isWrapping accessible role="group" aria-label={skillsLabel}>
        {match.matched_skills.map(skill => (
          <Badge key={skill} tone="success" icon="check" label={skill} />
        ))}
        {match.missing_skills.map(skill => (
          <Badge key={skill} label={skill} />
        ))}
      </Row>
      <FitRow
        isMet={match.meets_experience}
        label={t('jobs:match.experience')}
        value={
          match.min_experience === 0
            ? t('jobs:match.noExperienceNeeded')
            : t('jobs:match.experienceNeeded', {
                years,
                needed: t('common:years', { count: match.min_experience }),
              })
        }
      />
      <FitRow
        isMet={match.meets_salary}
        label={t('jobs:match.salary')}
        value={t(
          match.meets_salary ? 'jobs:match.salaryMet' : 'jobs:match.salaryLow',
          { amount: formatRupees(match.expected_salary) },
        )}
      />
      {rank && (
        <View style={styles.footer}>
          <Button
            variant="text"
            icon="lightbulb-on-outline"
            label={t('jobs:rank.title')}
            onPress={() => setIsSheetVisible(true)}
          />
          <RankSheet
            job={job}
            rank={rank}
            isVisible={isSheetVisible}
            onClose={() => setIsSheetVisible(false)}
          />
        </View>
      )}
    </Card>
  );
}

interface FitRowProps {
  isMet: boolean;
  label: string;
  value: string;
}

function FitRow({ isMet, label, value }: FitRowProps) {
  const styles = useStyles();
  return (
    <Row accessible>
      <Icon
        name={isMet ? 'check-circle' : 'alert-circle-outline'}
        size={20}
        color={isMet ? 'success' : 'warning'}
      />
      <Text>{label}</Text>
      <Text variant="metaStrong" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  value: { flex: 1, textAlign: 'right' },
  footer: {
    marginHorizontal: -spacing.lg,
    marginBottom: -spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
