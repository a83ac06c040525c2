import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatRupees } from '../../../utils/format';
import { type Candidate, listSkills } from './candidate';

/** Everything that a candidate has told employers. */
export function CandidateProfile({ candidate }: { candidate: Candidate }) {
  const { t } = useTranslation();
  const jobTypes = candidate.job_types.map(type => t(`common:jobType.${type}`));
  return (
    <Column gap="lg">
      <Row isWrapping gap="lg">
        <Fact
          label={t('hiring:candidate.experience')}
          value={t('common:years', { count: candidate.experience_years })}
        />
        <Fact
          label={t('hiring:candidate.expectedSalary')}
          value={formatRupees(candidate.expected_salary) + t('common:perMonth')}
        />
      </Row>
      <Row>
        <Fact
          label={t('hiring:candidate.jobTypes')}
          value={jobTypes.join(', ') || t('hiring:candidate.anyJobType')}
        />
      </Row>
      <Column gap="sm">
        <Text variant="meta" color="textSecondary">
          {t('hiring:candidate.skills', {
            matchedCount: candidate.matched_skills.length,
          })}
        </Text>
        <Row isWrapping>
          {listSkills(candidate).map(skill =>
            candidate.matched_skills.includes(skill) ? (
              <Badge key={skill} label={skill} tone="success" icon="check" />
            ) : (
              <Badge key={skill} label={skill} />
            ),
          )}
        </Row>
      </Column>
    </Column>
  );
}

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <Column style={styles.fact}>
      <Text variant="meta" color="textSecondary">
        {label}
      </Text>
      <Text variant="label">{value}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ fact: { flexGrow: 1, flexShrink: 1 } });
