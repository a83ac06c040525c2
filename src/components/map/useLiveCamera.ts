import { useLayoutEffect, useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '../../theme';
import {
  type Camera,
  panCamera,
  type Size,
  toViewPoint,
  zoomCamera,
} from './camera';

/** Below a ScrollView's touch slop, so that the map takes a drag before its parent does. */
const PAN_ACTIVATION_DP = 5;
/** A slower release places the map exactly. */
const MIN_FLING_DP_PER_SECOND = 600;
const FLING_SECONDS = 0.08;
const TILE_REFRESH_DP = 48;
const TILE_REFRESH_LEVELS = 0.3;

/** What a layer needs to follow the camera on the UI thread. */
export interface LiveView {
  liveCamera: SharedValue<Camera>;
  size: Size;
}

interface LiveCameraOptions {
  camera: Camera;
  size: Size;
  onUserMove(camera: Camera): void;
}

/** Returns a camera that follows gestures and animates to `camera`, and the camera to load tiles for. */
export function useLiveCamera({ camera, size, onUserMove }: LiveCameraOptions) {
  const liveCamera = useSharedValue(camera);
  const [tileCamera, setTileCamera] = useState(camera);
  const lastTileCamera = useSharedValue(camera);

  useLayoutEffect(() => {
    setTileCamera(camera);
    lastTileCamera.set(camera);
    liveCamera.set(
      withTiming(camera, {
        duration: durationsMs.medium,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [camera, lastTileCamera, liveCamera]);

  function followGesture(target: Camera) {
    'worklet';
    liveCamera.set(target);
    const previous = lastTileCamera.get();
    const offset = toViewPoint(previous, target, { width: 0, height: 0 });
    if (
      Math.hypot(offset.x, offset.y) > TILE_REFRESH_DP ||
      Math.abs(target.zoom - previous.zoom) > TILE_REFRESH_LEVELS
    ) {
      lastTileCamera.set(target);
      scheduleOnRN(setTileCamera, target);
    }
  }

  function zoomAround(x: number, y: number, levels: number): Camera {
    'worklet';
    return zoomCamera(liveCamera.get(), levels, {
      x: x - size.width / 2,
      y: y - size.height / 2,
    });
  }

  const pan = usePanGesture({
    testID: 'map-pan',
    minDistance: PAN_ACTIVATION_DP,
    averageTouches: true,
    onUpdate({ changeX, changeY }) {
      'worklet';
      followGesture(panCamera(liveCamera.get(), { x: changeX, y: changeY }));
    },
    onDeactivate({ velocityX, velocityY }) {
      'worklet';
      const seconds =
        Math.hypot(velocityX, velocityY) > MIN_FLING_DP_PER_SECOND
          ? FLING_SECONDS
          : 0;
      scheduleOnRN(
        onUserMove,
        panCamera(liveCamera.get(), {
          x: velocityX * seconds,
          y: velocityY * seconds,
        }),
      );
    },
  });

  const pinch = usePinchGesture({
    testID: 'map-pinch',
    onUpdate({ focalX, focalY, scaleChange }) {
      'worklet';
      followGesture(zoomAround(focalX, focalY, Math.log2(scaleChange)));
    },
    onDeactivate() {
      'worklet';
      scheduleOnRN(onUserMove, liveCamera.get());
    },
  });

  const doubleTap = useTapGesture({
    testID: 'map-double-tap',
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate({ x, y }) {
      'worklet';
      scheduleOnRN(onUserMove, zoomAround(x, y, 1));
    },
  });

  const gesture = useSimultaneousGestures(pan, pinch, doubleTap);
  return { liveCamera, tileCamera, gesture };
}
