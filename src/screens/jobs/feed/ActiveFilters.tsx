import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { JobFilters } from '../../../api/jobs';
import { Chip } from '../../../components/Chip';
import { spacing } from '../../../theme';
import { formatRupees } from '../../../utils/format';
import { countFilters, toggleJobType } from './filters';

interface ActiveFiltersProps {
  filters: JobFilters;
  onChange(changes: JobFilters): void;
}

/** One chip for each active filter. A tap removes it. */
export function ActiveFilters({ filters, onChange }: ActiveFiltersProps) {
  const { t } = useTranslation();
  if (countFilters(filters) === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {filters.type?.map(type => (
        <Chip
          key={type}
          isSelected
          icon="close"
          label={t(`common:jobType.${type}`)}
          onPress={() => onChange({ type: toggleJobType(filters.type, type) })}
        />
      ))}
      {filters.min_salary ? (
        <Chip
          isSelected
          icon="close"
          label={t('jobs:filters.salaryFrom', {
            amount: formatRupees(filters.min_salary),
          })}
          onPress={() => onChange({ min_salary: undefined })}
        />
      ) : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
