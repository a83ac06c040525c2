import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AirbnbRating } from 'react-native-ratings';

import { limits } from '../api/limits';
import { spacing, useTheme } from '../theme';

const filledStarImage = require('../assets/images/star.png');
const outlinedStarImage = require('../assets/images/star-outline.png');

const { minimum, maximum } = limits.Rating;

interface RatingInputProps {
  label: string;
  /** 0 until a star is chosen. */
  value: number;
  onChange(value: number): void;
}

/** The stars of react-native-ratings have no accessible names, so screen readers get one adjustable control. */
export function RatingInput({ label, value, onChange }: RatingInputProps) {
  const { t } = useTranslation();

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
      {Array.from({ length: maximum }, (_, index) => (
        <Star
          key={index}
          isFilled={index < value}
          onPress={() => onChange(index + 1)}
        />
      ))}
    </View>
  );
}

/**
 * AirbnbRating draws all its stars from one image, so each star is a rating of its own.
 * React 19 ignores the library's defaultProps, so every prop is passed.
 */
function Star({ isFilled, onPress }: { isFilled: boolean; onPress(): void }) {
  const { colors } = useTheme();

  // The library reads unSelectedColor, but its types omit it.
  const starColors = {
    selectedColor: colors.star,
    unSelectedColor: colors.fieldBorder,
  };

  return (
    <AirbnbRating
      count={1}
      defaultRating={isFilled ? 1 : 0}
      showRating={false}
      size={42}
      starImage={isFilled ? filledStarImage : outlinedStarImage}
      {...starColors}
      onFinishRating={onPress}
    />
  );
}

const styles = StyleSheet.create({
  rating: { flexDirection: 'row', alignSelf: 'center', gap: spacing.md },
});
