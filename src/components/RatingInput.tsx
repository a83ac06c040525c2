import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AirbnbRating } from 'react-native-ratings';

import { limits } from '../api/limits';
import { spacing, useTheme } from '../theme';

const starImage = require('../assets/images/star.png');

const { minimum, maximum } = limits.Rating;

interface RatingInputProps {
  label: string;
  /** 0 until a star is chosen. */
  value: number;
  onChange(value: number): void;
}

/**
 * The only user of react-native-ratings. Its stars have no accessible names, so screen readers get one adjustable
 * control. React 19 ignores the library's defaultProps, so every prop is passed.
 */
export function RatingInput({ label, value, onChange }: RatingInputProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  // The library reads unSelectedColor, but its types omit it.
  const starColors = {
    selectedColor: colors.star,
    unSelectedColor: colors.fieldBorder,
  };

  function stepRating(step: number) {
    onChange(Math.min(maximum, Math.max(minimum, value + step)));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={t('hiring:feedback.stars', { rating: value, maximum })}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={event =>
        stepRating(event.nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={styles.rating}
    >
      <AirbnbRating
        count={maximum}
        defaultRating={value}
        showRating={false}
        size={42}
        starImage={starImage}
        {...starColors}
        starContainerStyle={styles.stars}
        onFinishRating={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rating: { alignSelf: 'center' },
  stars: { gap: spacing.md },
});
