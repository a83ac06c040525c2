import { View } from 'react-native';

import type { JobCluster } from '../../../api/schema';
import { TextMarker } from '../../../components/map/markers';
import { Text } from '../../../components/Text';
import { createStylesHook, radius, spacing } from '../../../theme';
import { formatNumber } from '../../../utils/format';
import { formatShortSalary } from './formatShortSalary';

/** The salary of a lone job, or the number of jobs in a group. */
export function ClusterMarker({
  cluster,
  isSelected,
}: {
  cluster: JobCluster;
  isSelected: boolean;
}) {
  const styles = useStyles();
  if (cluster.job_count === 1) {
    return (
      <TextMarker
        text={formatShortSalary(cluster.salary_max)}
        isSelected={isSelected}
      />
    );
  }
  return (
    <View style={styles.halo}>
      <View style={[styles.disc, isSelected && styles.selectedDisc]}>
        <Text variant="metaStrong" color={isSelected ? 'card' : 'onPrimary'}>
          {formatNumber(cluster.job_count)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  halo: {
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.mapClusterHalo,
  },
  disc: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  selectedDisc: { backgroundColor: colors.text },
}));
