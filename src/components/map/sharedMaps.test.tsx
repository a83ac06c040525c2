import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button } from 'react-native';

import { KOTHRUD } from '../../../test/builders/map';
import { dragMap, layOutMap, listTileUrls } from '../../../test/map';
import { renderScreen } from '../../../test/render';
import { CommuteMap } from './CommuteMap';
import { PinMap } from './PinMap';
import { RadiusMap } from './RadiusMap';

const ANDHERI = { lat: 19.1197, lng: 72.8468 };

async function renderPinMap() {
  const onChange = jest.fn();
  renderScreen(function AddressStep() {
    const [position, setPosition] = useState(KOTHRUD);
    return (
      <>
        <PinMap
          position={position}
          onChange={onChange.mockImplementation(setPosition)}
        />
        <Button title="Andheri" onPress={() => setPosition(ANDHERI)} />
      </>
    );
  });
  await layOutMap();
  return onChange;
}

test('dragging the map down moves the pin north', async () => {
  const onChange = await renderPinMap();

  await dragMap({ x: 0, y: 80 });

  expect(onChange).toHaveBeenCalledTimes(1);
  expect(onChange.mock.lastCall[0].lat).toBeGreaterThan(KOTHRUD.lat);
});

test('the zoom buttons change the tiles and not the pin', async () => {
  const onChange = await renderPinMap();

  fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));

  expect(listTileUrls()).toContain(
    'https://api.test/tiles/light/15/23102/14669',
  );
  expect(onChange).not.toHaveBeenCalled();
});

test('a new position moves the map without reporting a change', async () => {
  const onChange = await renderPinMap();

  fireEvent.press(screen.getByText('Andheri'));

  expect(listTileUrls()).toContain(
    'https://api.test/tiles/light/14/11507/7305',
  );
  expect(onChange).not.toHaveBeenCalled();
});

test('the dark theme uses dark tiles', async () => {
  renderScreen(() => <RadiusMap center={KOTHRUD} radiusKm={5} />, {
    storedItems: { appearance: 'dark' },
  });

  await layOutMap();

  expect(listTileUrls()[0]).toContain('/tiles/dark/');
});

test('the credit opens to name the data sources', async () => {
  renderScreen(() => <RadiusMap center={KOTHRUD} radiusKm={5} />);

  fireEvent.press(await screen.findByText('© Map data'));

  expect(
    screen.getByText(/GeoNames.*Natural Earth.*OpenStreetMap/),
  ).toBeOnTheScreen();
});

test('the commute map names only the workplace when the pins touch', async () => {
  renderScreen(() => (
    <CommuteMap
      home={KOTHRUD}
      workplace={KOTHRUD}
      captions={{ home: 'Kothrud', workplace: 'Paud Road' }}
      style={null}
    />
  ));

  await layOutMap();

  expect(screen.getByText('Paud Road')).toBeOnTheScreen();
  expect(screen.queryByText('Kothrud')).toBeNull();
});

test('the commute map shows both pins and their distance', async () => {
  renderScreen(() => (
    <CommuteMap
      home={KOTHRUD}
      workplace={{ ...KOTHRUD, lat: 18.5182 }}
      style={null}
    />
  ));

  await layOutMap();

  expect(screen.getByRole('img', { name: 'Home' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Workplace' })).toBeOnTheScreen();
  expect(screen.getByText('1.2 km')).toBeOnTheScreen();
});
