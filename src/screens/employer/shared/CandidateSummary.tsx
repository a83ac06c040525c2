import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { MatchRing } from '../../../components/MatchRing';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatRupees } from '../../../utils/format';
import { type Candidate, listSkills } from './candidate';
import { DistanceBadge } from './DistanceBadge';

interface CandidateSummaryProps {
  candidate: Candidate;
  distanceKm: number;
  matchPct: number;
  /** Ends the row of badges. */
  status?: ReactNode;
}

export function CandidateSummary({
  candidate,
  distanceKm,
  matchPct,
  status,
}: CandidateSummaryProps) {
  const { t } = useTranslation();
  const [firstSkill, ...otherSkills] = listSkills(candidate);
  return (
    <Column gap="md">
      <Row gap="md">
        <Avatar name={candidate.name} imagePath={candidate.photo_url} />
        <Column isFlexible>
          <Text variant="cardTitle" numberOfLines={1}>
            {candidate.name || t('hiring:candidate.deleted')}
          </Text>
          {candidate.name ? (
            <Text variant="meta" color="textSecondary">
              {t('hiring:candidate.summary', {
                experience: t('common:years', {
                  count: candidate.experience_years,
                }),
                salary: formatRupees(candidate.expected_salary),
              })}
            </Text>
          ) : null}
        </Column>
        <MatchRing percent={matchPct} />
      </Row>
      <Row isWrapping gap="xs">
        <DistanceBadge distanceKm={distanceKm} />
        <Row style={styles.skill}>
          {firstSkill ? (
            <Badge
              label={firstSkill}
              suffix={
                otherSkills.length > 0 ? `+${otherSkills.length}` : undefined
              }
            />
          ) : null}
        </Row>
        {status}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The skill moves to the next line before it is truncated.
  skill: { flexGrow: 1, maxWidth: '100%' },
});
