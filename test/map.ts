import { fireEvent, screen } from '@testing-library/react-native';

export const MAP_SIZE = { width: 400, height: 400 };

/** Gives the map on screen a size. Jest computes no layout, and a map without one draws nothing. */
export async function layOutMap(size = MAP_SIZE) {
  fireEvent(await screen.findByTestId('map'), 'layout', {
    nativeEvent: { layout: size },
  });
}
