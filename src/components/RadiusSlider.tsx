import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { limits } from '../api/limits';
import { sizes, useTheme } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';

export interface RadiusSliderProps {
  /** Kilometres. */
  value: number;
  onChange(radiusKm: number): void;
}

export function RadiusSlider({ value, onChange }: RadiusSliderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { minimum, maximum } = limits.RadiusKm;
  return (
    <View>
      <Slider
        // The library hands its props to a native view, which knows no aria-* names.
        accessibilityLabel={t('pickers:radius.label')}
        accessibilityValue={{ text: t('common:km', { distance: value }) }}
        value={value}
        onValueChange={onChange}
        minimumValue={minimum}
        maximumValue={maximum}
        step={1}
        tapToSeek
        thumbSize={26}
        minimumTrackTintColor={colors.link}
        maximumTrackTintColor={colors.fieldBorder}
        thumbTintColor={colors.link}
        style={styles.slider}
      />
      <Row aria-hidden isSpread>
        {[minimum, maximum].map(distance => (
          <Text key={distance} variant="meta" color="textSecondary">
            {t('common:km', { distance })}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: sizes.touchTarget } });
