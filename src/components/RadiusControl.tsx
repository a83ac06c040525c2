import { useTranslation } from 'react-i18next';

import { getCommute, getJobCount } from '../api/histogram';
import type { JobHistogram, TravelMode } from '../api/schema';
import { formatNumber } from '../utils/format';
import { Badge } from './Badge';
import { HistogramBars } from './HistogramBars';
import { RadiusSlider, type RadiusSliderProps } from './RadiusSlider';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { TravelTimeChips } from './TravelTimeChips';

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
        <Text variant="title">{t('common:km', { distance: value })}</Text>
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
      {commute && (
        <Text variant="meta" color="textSecondary">
          {t('pickers:radius.minutes', { minutes: commute.minutes })}
        </Text>
      )}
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
