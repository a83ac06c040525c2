import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { limits } from '../../../api/limits';
import type { Stage, StageCounts } from '../../../api/schema';
import { Chip } from '../../../components/Chip';
import { spacing } from '../../../theme';
import { formatNumber } from '../../../utils/format';
import { countApplicants } from '../shared/stageCounts';

interface StageFilterProps {
  counts: StageCounts;
  /** Undefined selects every stage. */
  value?: Stage;
  onChange(value: Stage | undefined): void;
}

export function StageFilter({ counts, value, onChange }: StageFilterProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.filter}
      contentContainerStyle={styles.chips}
    >
      {[undefined, ...limits.Stage.enum].map(stage => {
        const name = t(`hiring:stage.${stage ?? 'all'}`);
        const count = stage ? counts[stage] : countApplicants(counts);
        return (
          <Chip
            key={stage ?? 'all'}
            role="radio"
            label={`${name} ${formatNumber(count)}`}
            isSelected={stage === value}
            onPress={() => onChange(stage)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  filter: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
