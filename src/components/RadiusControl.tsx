import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCommute, getJobCount } from '../api/histogram';
import type { JobHistogram, TravelMode } from '../api/schema';
import { createStylesHook, spacing } from '../theme';
import { formatNumber } from '../utils/format';
import { Badge } from './Badge';
import { RadiusSlider, type RadiusSliderProps } from './RadiusSlider';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { TravelTimeChips } from './TravelTimeChips';

const BAR_WIDTH_KM = 2;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 40;

interface RadiusControlProps extends RadiusSliderProps {
  /** The data of useJobHistogram. Without it, only the distance and the slider show. */
  histogram?: JobHistogram;
  travelMode: TravelMode;
}

/** The radius slider with its minutes, job count and histogram. Dragging sends no request. */
export function RadiusControl({
  value,
  onChange,
  histogram,
  travelMode,
}: RadiusControlProps) {
  const { t } = useTranslation();
  const jobCount = histogram && getJobCount(histogram, value);
  const commute = histogram && getCommute(histogram, value, travelMode);
  return (
    <Column>
      <Row isSpread>
        <Column isFlexible>
          <Text variant="title">{t('common:km', { distance: value })}</Text>
          {commute && (
            <Text variant="meta" color="textSecondary">
              {t('pickers:radius.minutes', { minutes: commute.minutes })}
            </Text>
          )}
        </Column>
        {jobCount !== undefined && (
          <Badge
            tone={jobCount > 0 ? 'success' : 'neutral'}
            label={t('pickers:radius.jobCount', {
              count: jobCount,
              number: formatNumber(jobCount),
            })}
          />
        )}
      </Row>
      {histogram && <HistogramBars histogram={histogram} radiusKm={value} />}
      <Column gap="sm">
        <RadiusSlider value={value} onChange={onChange} />
        {histogram && (
          <TravelTimeChips
            value={value}
            onChange={onChange}
            histogram={histogram}
            travelMode={travelMode}
          />
        )}
      </Column>
    </Column>
  );
}

function HistogramBars({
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
