import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { buildMapProps, KOTHRUD } from '../../../test/builders/map';
import {
  dragMap,
  layOutMap,
  listTiles,
  listTileUrls,
  MAP_SIZE,
  performGesture,
} from '../../../test/map';
import type { MapHandle } from '../../services/map';
import { TileMapView } from './TileMapView';

async function renderMap(overrides = {}) {
  const props = buildMapProps(overrides);
  render(<TileMapView {...props} />);
  await layOutMap();
  return {
    ...props,
    getViewport: () => props.onViewportChange.mock.lastCall[0],
  };
}

function failEveryTile() {
  listTiles().forEach(tile => fireEvent(tile, 'error'));
}

test('loads the tile under the centre of the bounds', async () => {
  await renderMap();

  expect(listTileUrls()).toContain('https://api.test/tiles/light/12/2887/1833');
});

test('shows the pins, circle and line when no tile loads', async () => {
  await renderMap();

  failEveryTile();

  expect(listTileUrls()).toEqual([]);
  expect(screen.getByRole('img', { name: 'Home' })).toBeOnTheScreen();
  expect(
    screen.getByTestId('map-circle', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(
    screen.getByTestId('map-line', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('loads failed tiles again when the connection returns', async () => {
  onlineManager.setOnline(false);
  await renderMap();
  const urls = listTileUrls();
  failEveryTile();

  act(() => onlineManager.setOnline(true));

  expect(listTileUrls()).toEqual(urls);
});

test('calls the handler of a pressed marker', async () => {
  const { markers } = await renderMap();

  fireEvent.press(screen.getByRole('button', { name: 'Job' }));

  expect(markers[1].onPress).toHaveBeenCalledTimes(1);
});

test('a static map takes no touches', async () => {
  const { markers } = await renderMap({ isInteractive: false });

  fireEvent.press(screen.getByRole('button', { name: 'Job' }));

  expect(markers[1].onPress).not.toHaveBeenCalled();
});

test('reports the fitted viewport as no move of the user', async () => {
  const { getViewport } = await renderMap();

  expect(getViewport().isUserMove).toBe(false);
  expect(getViewport().center.lat).toBeCloseTo(KOTHRUD.lat, 3);
});

test('dragging to the right moves the centre west', async () => {
  const { getViewport } = await renderMap();
  const { west } = getViewport().bounds;

  await dragMap({ x: 200, y: 0 });

  expect(getViewport().isUserMove).toBe(true);
  expect(getViewport().center.lng).toBeCloseTo(west, 6);
});

test('pinching to twice the size zooms in one level', async () => {
  const { getViewport } = await renderMap();
  const { zoom } = getViewport();

  await performGesture('map-pinch', { scale: 2, focalX: 200, focalY: 200 });

  expect(getViewport().zoom).toBeCloseTo(zoom + 1);
});

test('a double tap zooms in one level', async () => {
  const { getViewport } = await renderMap();
  const { zoom } = getViewport();

  await performGesture('map-double-tap', { x: 200, y: 200 });

  expect(getViewport().zoom).toBeCloseTo(zoom + 1);
});

test('reveal pans a covered position to the edge of the inset', async () => {
  const ref = createRef<MapHandle>();
  const { getViewport } = await renderMap({ ref });

  act(() => ref.current?.reveal(KOTHRUD, MAP_SIZE.height));

  expect(getViewport().bounds.north).toBeCloseTo(KOTHRUD.lat, 6);
});

test('a change of size does not undo a drag', async () => {
  const { getViewport } = await renderMap();
  await dragMap({ x: 200, y: 0 });
  const { center } = getViewport();

  await layOutMap({ width: 400, height: 350 });

  expect(getViewport().center).toEqual(center);
});
