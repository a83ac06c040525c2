import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

export const MAP_SIZE = { width: 400, height: 400 };

/** Gives the map on screen a size. Jest computes no layout, and a map without one draws nothing. */
export async function layOutMap(size = MAP_SIZE) {
  fireEvent(await screen.findByTestId('map'), 'layout', {
    nativeEvent: { layout: size },
  });
}

/** Runs a gesture of the tile view from its start to the given values. */
export async function performGesture(
  testId: string,
  values: Record<string, number>,
) {
  const gesture = createGestureController(testId);
  await act(async () => {
    gesture.begin();
    gesture.activate(testId === 'map-double-tap' ? values : {});
    gesture.update(values);
    gesture.end({ ...values, velocityX: 0, velocityY: 0 });
  });
}

export function dragMap({ x, y }: { x: number; y: number }) {
  return performGesture('map-pan', { translationX: x, translationY: y });
}

export function listTiles() {
  return screen.queryAllByTestId('map-tile', { includeHiddenElements: true });
}

export function listTileUrls(): string[] {
  return listTiles().map(tile => tile.props.source.uri);
}
