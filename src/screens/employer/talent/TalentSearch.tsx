import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Company, Job } from '../../../api/schema';
import { useTalentSearch } from '../../../api/talent';
import { PagedList } from '../../../components/PagedList';
import { ScrollContent } from '../../../components/Screen';
import { SkillPicker } from '../../../components/SkillPicker';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../theme';
import { formatNumber } from '../../../utils/format';
import { getOffice, getWorkplace } from '../shared/locations';
import {
  type CriteriaPart,
  CriteriaSheet,
  type SearchCriteria,
} from './CriteriaSheet';
import { NoTalent } from './NoTalent';
import { SearchCriteriaCard } from './SearchCriteriaCard';
import { TalentCard } from './TalentCard';
import { TalentSkeleton } from './TalentSkeleton';

const DEFAULT_RADIUS_KM = 10;

interface TalentSearchProps {
  company: Company;
  /** Supplies the initial centre and skills. */
  job?: Job;
  jobSelector: ReactNode;
}

export function TalentSearch({ company, job, jobSelector }: TalentSearchProps) {
  const { t } = useTranslation();
  const [editedPart, setEditedPart] = useState<CriteriaPart>();
  const [changes, setChanges] = useState<SearchCriteria>();
  const criteria = changes ?? {
    center: job ? getWorkplace(job) : getOffice(company),
    radiusKm: DEFAULT_RADIUS_KM,
    skills: job?.skills ?? [],
  };
  const { center, radiusKm, skills } = criteria;
  const results = useTalentSearch({
    lat: center.lat,
    lng: center.lng,
    radius_km: radiusKm,
    skills,
    job_id: job?.id,
  });
  const hasSkills = skills.length > 0;

  const header = (
    <Column gap="sm">
      <SearchCriteriaCard
        company={company}
        criteria={criteria}
        onChange={setChanges}
        onEdit={setEditedPart}
      />
      <Row isSpread gap="lg">
        {hasSkills && (
          <ResultCount
            count={
              results.isPlaceholderData
                ? undefined
                : results.data?.pages[0].total_count
            }
          />
        )}
        {jobSelector}
      </Row>
    </Column>
  );

  return (
    <>
      {hasSkills ? (
        <PagedList
          query={results}
          getKey={talent => talent.user_id}
          header={header}
          renderItem={talent => <TalentCard talent={talent} jobId={job?.id} />}
          skeleton={<TalentSkeleton />}
          empty={
            <NoTalent
              radiusKm={radiusKm}
              onChangeRadius={widerKm =>
                setChanges({ ...criteria, radiusKm: widerKm })
              }
            />
          }
        />
      ) : (
        <ScrollContent>
          {header}
          <SkillPicker
            label={t('hiring:talent.skillsTitle')}
            value={skills}
            onChange={newSkills =>
              setChanges({ ...criteria, skills: newSkills })
            }
          />
        </ScrollContent>
      )}
      {editedPart && (
        <CriteriaSheet
          part={editedPart}
          company={company}
          initialCriteria={criteria}
          onFinish={newCriteria => {
            setChanges(newCriteria);
            setEditedPart(undefined);
          }}
        />
      )}
    </>
  );
}

function ResultCount({ count }: { count?: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return count === undefined ? (
    <ActivityIndicator aria-label={t('common:loading')} color={colors.link} />
  ) : (
    <Text
      role="heading"
      aria-live="polite"
      variant="cardTitle"
      style={styles.count}
    >
      {t('hiring:talent.count', { count, total: formatNumber(count) })}
    </Text>
  );
}

const styles = StyleSheet.create({ count: { flexShrink: 0 } });
