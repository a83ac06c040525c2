import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, Line } from 'react-native-svg';

import type { MapCircle, MapLine, MapViewProps } from '../../services/map';
import { useTheme } from '../../theme';
import {
  getCircleBounds,
  getWorldSize,
  toViewPoint,
  toWorldPoint,
} from './camera';
import {
  CIRCLE_STROKE_WIDTH,
  LINE_DASH_PATTERN,
  LINE_STROKE_WIDTH,
} from './shapeStyle';
import type { LiveView } from './useLiveCamera';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const AnimatedLine = Animated.createAnimatedComponent(Line);

export function ShapeLayer({
  circle,
  line,
  ...view
}: LiveView & Pick<MapViewProps, 'circle' | 'line'>) {
  return (
    <View aria-hidden style={styles.layer}>
      <Svg {...view.size}>
        {circle && <CircleShape {...circle} {...view} />}
        {line && <LineShape {...line} {...view} />}
      </Svg>
    </View>
  );
}

function CircleShape({
  center,
  radiusKm,
  liveCamera,
  size,
}: MapCircle & LiveView) {
  const { colors } = useTheme();
  const worldCenter = toWorldPoint(center);
  const { east } = getCircleBounds({ center, radiusKm });
  const worldRadius =
    toWorldPoint({ lat: center.lat, lng: east }).x - worldCenter.x;
  const geometry = useAnimatedProps(() => {
    const camera = liveCamera.get();
    const { x, y } = toViewPoint(worldCenter, camera, size);
    return { cx: x, cy: y, r: worldRadius * getWorldSize(camera.zoom) };
  });
  return (
    <AnimatedCircle
      testID="map-circle"
      animatedProps={geometry}
      fill={colors.mapCircle}
      stroke={colors.link}
      strokeWidth={CIRCLE_STROKE_WIDTH}
    />
  );
}

function LineShape({ from, to, liveCamera, size }: MapLine & LiveView) {
  const { colors } = useTheme();
  const worldFrom = toWorldPoint(from);
  const worldTo = toWorldPoint(to);
  const geometry = useAnimatedProps(() => {
    const start = toViewPoint(worldFrom, liveCamera.get(), size);
    const end = toViewPoint(worldTo, liveCamera.get(), size);
    return { x1: start.x, y1: start.y, x2: end.x, y2: end.y };
  });
  return (
    <AnimatedLine
      testID="map-line"
      animatedProps={geometry}
      stroke={colors.link}
      strokeWidth={LINE_STROKE_WIDTH}
      strokeDasharray={LINE_DASH_PATTERN}
      strokeLinecap="round"
    />
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
