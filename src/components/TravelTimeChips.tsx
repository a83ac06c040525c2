import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findRadiusKm } from '../api/histogram';
import type { JobHistogram, TravelMode } from '../api/schema';
import { PresetChips } from './PresetChips';
import type { RadiusSliderProps } from './RadiusSlider';

const MINUTE_PRESETS = [20, 30, 45];

interface TravelTimeChipsProps extends RadiusSliderProps {
  histogram: JobHistogram;
  travelMode: TravelMode;
}

/** Sets the radius from a travel time. The chosen time outlasts a change of travelMode, but not a move of the slider. */
export function TravelTimeChips({
  value,
  onChange,
  histogram,
  travelMode,
}: TravelTimeChipsProps) {
  const { t } = useTranslation();
  const [choice, setChoice] = useState<{ minutes: number; radiusKm: number }>();
  const chosenMinutes = choice?.radiusKm === value ? choice.minutes : undefined;

  function selectMinutes(minutes: number) {
    const radiusKm = findRadiusKm(histogram, minutes, travelMode);
    setChoice({ minutes, radiusKm });
    onChange(radiusKm);
  }

  const reapplyChoice = useEffectEvent(() => {
    if (chosenMinutes) {
      selectMinutes(chosenMinutes);
    }
  });
  useEffect(() => reapplyChoice(), [travelMode]);

  return (
    <PresetChips
      presets={MINUTE_PRESETS}
      value={chosenMinutes}
      formatValue={minutes => t('pickers:radius.travelTime', { minutes })}
      onSelect={selectMinutes}
    />
  );
}
