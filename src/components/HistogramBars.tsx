import { View } from 'react-native';

import type { JobHistogram } from '../api/schema';
import { createStylesHook, spacing } from '../theme';

const BAR_WIDTH_KM = 2;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 40;

/** The jobs at each distance. The bars within radiusKm are highlighted. */
export function HistogramBars({
  histogram,
  radiusKm,
}: {
  histogram: JobHistogram;
  radiusKm: number;
}) {
  const styles = useStyles();
  const bars = histogram.steps
    .filter(step => step.radius_km % BAR_WIDTH_KM === 0)
    .map((step, index, steps) => ({
      startKm: step.radius_km - BAR_WIDTH_KM,
      jobCount: step.total_count - (steps[index - 1]?.total_count ?? 0),
    }));
  const maxJobCount = Math.max(1, ...bars.map(bar => bar.jobCount));
  return (
    <View aria-hidden style={styles.bars}>
      {bars.map(({ startKm, jobCount }) => (
        <View
          key={startKm}
          style={[
            styles.bar,
            startKm < radiusKm && styles.barInRange,
            { height: (MAX_BAR_HEIGHT * jobCount) / maxJobCount },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // The negative margin rests the bars on the track, inside the slider's touch target.
  bars: {
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
    marginTop: spacing.sm,
    marginBottom: -spacing.lg,
    pointerEvents: 'none',
  },
  bar: {
    flex: 1,
    minHeight: MIN_BAR_HEIGHT,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.divider,
  },
  barInRange: { backgroundColor: colors.link, opacity: 0.7 },
}));
