import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../theme';

/** The decoration in the top right corner of a blue surface. */
export function CornerCircle() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={100} height={84}>
        <Circle cx={70} cy={14} r={70} fill={colors.headerOverlay} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
