import { useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { MapMarker } from '../../services/map';
import { sizes } from '../../theme';
import { Touchable } from '../Touchable';
import { type Point, toViewPoint, toWorldPoint } from './camera';
import type { LiveView } from './useLiveCamera';

/** Content is centred in a frame of this size, so it needs no measuring. */
const FRAME_SIZE = 280;
/** A marker moves with the finger that drags the map, so the finger never leaves it. */
const MAX_TAP_TRAVEL_DP = 10;

export function TileMarker({
  marker,
  liveCamera,
  size,
}: LiveView & { marker: MapMarker }) {
  const { position, content, label, isOnTop, onPress } = marker;
  const worldPoint = toWorldPoint(position);
  const placement = useAnimatedStyle(() => {
    const { x, y } = toViewPoint(worldPoint, liveCamera.get(), size);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const pressStart = useRef<Point>(null);

  function pressUnlessDragged(event: GestureResponderEvent) {
    const start = pressStart.current;
    pressStart.current = null;
    const wasDragged =
      start &&
      Math.hypot(
        event.nativeEvent.pageX - start.x,
        event.nativeEvent.pageY - start.y,
      ) > MAX_TAP_TRAVEL_DP;
    if (!wasDragged) {
      onPress?.();
    }
  }

  return (
    <Animated.View
      pointerEvents="box-none"
      style={[styles.frame, isOnTop && styles.onTop, placement]}
    >
      {onPress ? (
        <Touchable
          aria-label={label}
          onPressIn={({ nativeEvent }) => {
            pressStart.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
          }}
          onPress={pressUnlessDragged}
          style={styles.target}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible role="img" aria-label={label} pointerEvents="none">
          {content}
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: -FRAME_SIZE / 2,
    top: -FRAME_SIZE / 2,
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  onTop: { zIndex: 1 },
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
