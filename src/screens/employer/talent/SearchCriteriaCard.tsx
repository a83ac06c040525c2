import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useIsOnline } from '../../../api/connection';
import type { Company } from '../../../api/schema';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { RadiusMap } from '../../../components/map/RadiusMap';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { getLocality } from '../../../utils/placeLabel';
import { getOffice, isSamePosition } from '../shared/locations';
import type { CriteriaPart, SearchCriteria } from './CriteriaSheet';

interface SearchCriteriaCardProps {
  company: Company;
  criteria: SearchCriteria;
  onChange(criteria: SearchCriteria): void;
  onEdit(part: CriteriaPart): void;
}

export function SearchCriteriaCard({
  company,
  criteria,
  onChange,
  onEdit,
}: SearchCriteriaCardProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { center, radiusKm, skills } = criteria;

  function removeSkill(skill: string) {
    onChange({ ...criteria, skills: skills.filter(other => other !== skill) });
  }

  return (
    <Card style={styles.card}>
      <RadiusMap
        kind="workplace"
        center={center}
        radiusKm={radiusKm}
        style={styles.map}
      />
      <Column style={styles.body}>
        <Row>
          <Text variant="label" style={styles.area}>
            {isSamePosition(center, getOffice(company))
              ? t('hiring:talent.aroundOffice', { radiusKm })
              : t('hiring:talent.aroundLocality', {
                  radiusKm,
                  locality:
                    getLocality(center.label) || t('pickers:location.unnamed'),
                })}
          </Text>
          <Button
            variant="text"
            label={t('common:action.change')}
            isDisabled={!isOnline}
            onPress={() => onEdit('area')}
            style={styles.change}
          />
        </Row>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.skills}
        >
          <Chip
            role="button"
            icon="plus"
            label={t('hiring:talent.addSkill')}
            isDisabled={!isOnline}
            onPress={() => onEdit('skills')}
          />
          {skills.map(skill => (
            <Chip
              key={skill}
              label={skill}
              icon="close"
              isSelected
              isDisabled={!isOnline}
              onPress={() => removeSkill(skill)}
            />
          ))}
        </ScrollView>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  map: { height: 136, borderRadius: 0 },
  body: { paddingBottom: spacing.md },
  area: { flex: 1, marginLeft: spacing.lg, marginVertical: spacing.sm },
  change: { paddingHorizontal: spacing.lg },
  skills: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
