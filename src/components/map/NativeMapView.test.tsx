import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildMapProps, KOTHRUD } from '../../../test/builders/map';
import { layOutMap } from '../../../test/map';
import { getCircleBounds } from './camera';
import { NativeMapView } from './NativeMapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const createMock = (testID: string) => (props: object) => (
    <View testID={testID} {...props} />
  );
  function MapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="MapView" {...props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    UrlTile: createMock('UrlTile'),
    Circle: createMock('Circle'),
    Polyline: createMock('Polyline'),
    Marker: createMock('Marker'),
  };
});

const ANDHERI_REGION = {
  latitude: 19.12,
  longitude: 72.85,
  latitudeDelta: 0.13,
  longitudeDelta: (360 * 400) / 256 / 2 ** 12,
};

async function renderMap() {
  const props = buildMapProps();
  render(<NativeMapView {...props} />);
  await layOutMap();
  fireEvent(screen.getByTestId('MapView'), 'mapReady');
  mockAnimateToRegion.mockClear();
  props.onViewportChange.mockClear();
  return props;
}

function completeRegionChange(details = {}) {
  fireEvent(
    screen.getByTestId('MapView'),
    'regionChangeComplete',
    ANDHERI_REGION,
    details,
  );
}

afterEach(() => jest.restoreAllMocks());

test("replaces Apple's map with the server's tiles", async () => {
  const { tileUrlTemplate } = await renderMap();

  expect(screen.getByTestId('UrlTile').props).toMatchObject({
    urlTemplate: tileUrlTemplate,
    tileSize: 512,
    shouldReplaceMapContent: true,
  });
});

test("hides Google's map on Android", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await renderMap();

  expect(screen.getByTestId('MapView')).toHaveProp('mapType', 'none');
});

test('draws the pins, circle and line without waiting for a tile', async () => {
  await renderMap();

  const home = { latitude: KOTHRUD.lat, longitude: KOTHRUD.lng };
  expect(screen.getByLabelText('Home')).toHaveProp('coordinate', home);
  expect(screen.getByTestId('Circle').props).toMatchObject({
    center: home,
    radius: 5000,
  });
  expect(screen.getByTestId('Polyline').props.coordinates[0]).toEqual(home);
});

test('calls the handler of a pressed marker', async () => {
  const { markers } = await renderMap();

  fireEvent.press(screen.getByLabelText('Job'));

  expect(markers[1].onPress).toHaveBeenCalledTimes(1);
});

test('does not report the press of a marker as a press of the map', async () => {
  const { onPress } = await renderMap();

  fireEvent.press(screen.getByTestId('MapView'), {
    nativeEvent: { action: 'marker-press' },
  });

  expect(onPress).not.toHaveBeenCalled();
});

test('animates to new bounds', async () => {
  const props = await renderMap();

  screen.rerender(
    <NativeMapView
      {...props}
      bounds={getCircleBounds({
        center: { lat: 19.12, lng: 72.85 },
        radiusKm: 1,
      })}
    />,
  );

  expect(mockAnimateToRegion.mock.lastCall[0].latitude).toBeCloseTo(19.12, 4);
});

test('reports the viewport after a gesture, and leaves the map there', async () => {
  const { onViewportChange } = await renderMap();

  completeRegionChange({ isGesture: true });

  expect(onViewportChange.mock.lastCall[0]).toMatchObject({
    center: { lat: expect.closeTo(19.12), lng: expect.closeTo(72.85) },
    zoom: expect.closeTo(12),
    isUserMove: true,
  });
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test('takes a move after a touch as a gesture, which Apple Maps does not mark', async () => {
  const { onViewportChange } = await renderMap();

  fireEvent(screen.getByTestId('map'), 'touchStart');
  completeRegionChange();

  expect(onViewportChange.mock.lastCall[0].isUserMove).toBe(true);
});

test('does not report its own animation', async () => {
  const { onViewportChange } = await renderMap();

  completeRegionChange();

  expect(onViewportChange).not.toHaveBeenCalled();
});
