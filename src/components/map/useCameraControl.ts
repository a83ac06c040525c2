import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Bounds } from '../../api/schema';
import type { MapViewProps } from '../../services/map';
import type { Position } from '../../utils/geo';
import {
  type Camera,
  fitCamera,
  getViewport,
  panCamera,
  type Size,
  toViewPoint,
  toWorldPoint,
  zoomCamera,
} from './camera';

/**
 * Decides where the camera of a map view goes, and reports its viewport.
 * `camera` is where the last move ends; it is undefined until the view has a size.
 * The view animates to it, and calls `moveByUser` when a gesture ends.
 */
export function useCameraControl({
  bounds,
  padding,
  onViewportChange,
  ref,
}: MapViewProps) {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [camera, setCamera] = useState<Camera>();
  // Null after a move by the user, which a change of size must not undo.
  const fittedBounds = useRef<Bounds | null>(bounds);

  function moveCamera(target: Camera, isUserMove: boolean) {
    setCamera(target);
    onViewportChange?.({ ...getViewport(target, size), isUserMove });
  }

  function moveByUser(target: Camera) {
    fittedBounds.current = null;
    moveCamera(target, true);
  }

  function fitBounds(target: Bounds, targetPadding = padding) {
    fittedBounds.current = target;
    if (size.width > 0) {
      moveCamera(fitCamera(target, size, targetPadding), false);
    }
  }

  function zoomBy(levels: number) {
    if (camera) {
      moveByUser(zoomCamera(camera, levels, { x: 0, y: 0 }));
    }
  }

  function reveal(position: Position, bottomInset: number) {
    if (camera) {
      const { y } = toViewPoint(toWorldPoint(position), camera, size);
      const clearance = size.height - bottomInset - y;
      if (clearance < 0) {
        moveByUser(panCamera(camera, { x: 0, y: clearance }));
      }
    }
  }

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden screen reports an empty layout.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  const onFitNeeded = useEffectEvent(fitBounds);
  const { south, west, north, east } = bounds;

  useEffect(() => {
    onFitNeeded({ south, west, north, east });
  }, [south, west, north, east]);

  useEffect(() => {
    if (fittedBounds.current) {
      onFitNeeded(fittedBounds.current);
    }
  }, [size.width, size.height]);

  useImperativeHandle(ref, () => ({ fitBounds, zoomBy, reveal }));

  return { size, camera, onLayout, moveByUser };
}
