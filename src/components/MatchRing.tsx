import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { type ColorName, useTheme } from '../theme';
import { Text } from './Text';

const STROKE_WIDTH = 3.5;

type MatchLevel = 'strong' | 'good' | 'partial';

export function getMatchLevel(percent: number): MatchLevel {
  if (percent >= 75) {
    return 'strong';
  }
  return percent >= 50 ? 'good' : 'partial';
}

const levelColors: Record<MatchLevel, ColorName> = {
  strong: 'success',
  good: 'link',
  partial: 'textSecondary',
};

export function MatchRing({
  percent,
  size = 46,
}: {
  percent: number;
  size?: number;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = levelColors[getMatchLevel(percent)];
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - STROKE_WIDTH) / 2,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View
      accessible
      role="img"
      aria-label={t('common:matchPct', { percent })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.arcs}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.divider} />
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[(circumference * percent) / 100, circumference]}
          />
        </Svg>
      </View>
      <Text
        variant={size > 50 ? 'label' : 'metaStrong'}
        color={color}
        allowFontScaling={false}
      >
        {percent}%
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
