import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../theme';

const RING_RADII = [60, 112, 164, 216];
const SIZE = 2 * RING_RADII[RING_RADII.length - 1] + 2;

/** The concentric rings of the brand, centred behind the other children of a blue parent. */
export function Rings() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.layer}>
      <View>
        <Svg width={SIZE} height={SIZE}>
          {RING_RADII.map(ringRadius => (
            <Circle
              key={ringRadius}
              cx={SIZE / 2}
              cy={SIZE / 2}
              r={ringRadius}
              fill={colors.onPrimary}
              fillOpacity={0.045}
              stroke={colors.headerRing}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
