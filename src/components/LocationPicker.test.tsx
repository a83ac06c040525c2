import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { buildPlace } from '../../test/builders/profile';
import { pressControl } from '../../test/controls';
import { createDeferred } from '../../test/deferred';
import { refuse } from '../../test/fakeApi';
import { defaultServices } from '../../test/fakeServices';
import { renderScreen } from '../../test/render';
import { advanceTime } from '../../test/time';
import { LocationPicker } from './LocationPicker';

const kothrud = buildPlace();
const baner = buildPlace({
  name: 'Baner',
  label: 'Baner, Pune, Maharashtra',
  lat: 18.559,
});
const refuseOutsideIndia = refuse(
  422,
  'Outside India.',
  'lat',
  'outside_india',
);

function renderPicker({ routes, services, initialValue } = {}) {
  const onChange = jest.fn();
  let mapProps;
  function MapView(props) {
    mapProps = props;
    return null;
  }
  function Subject() {
    const [value, setValue] = useState(initialValue);
    onChange.mockImplementation(setValue);
    return <LocationPicker value={value} onChange={onChange} />;
  }
  renderScreen(Subject, { routes, services: { MapView, ...services } });
  async function dragMapTo(center) {
    await screen.findByText(initialValue.label);
    act(() => mapProps.onViewportChange({ center, isUserMove: true }));
  }
  return { onChange, dragMapTo };
}

async function pressGps() {
  await pressControl('Use my current location');
}

async function search(text) {
  await userEvent.paste(
    await screen.findByLabelText('Search for your area'),
    text,
  );
}

function withPermission(status) {
  return {
    permissions: {
      ...defaultServices.permissions,
      request: async () => status,
      openSettings: jest.fn(),
    },
  };
}

test('names the GPS position', async () => {
  renderPicker({ routes: { 'GET /places/reverse': kothrud } });

  await pressGps();

  expect(await screen.findByText(kothrud.label)).toBeOnTheScreen();
});

test.each([
  ['denied', /Location is not allowed/],
  ['blocked', /Location is turned off for Aaspaas/],
  ['unavailable', /location is off/],
])(
  'points to the search when the permission is %s',
  async (status, message) => {
    renderPicker({ services: withPermission(status) });

    await pressGps();

    expect(await screen.findByText(message)).toBeOnTheScreen();
  },
);

test('opens the system settings for a blocked permission', async () => {
  const services = withPermission('blocked');
  renderPicker({ services });
  await pressGps();

  await userEvent.press(await screen.findByText('Open phone settings'));

  expect(services.permissions.openSettings).toHaveBeenCalled();
});

test('does not accept a GPS position outside India', async () => {
  const { onChange } = renderPicker({
    routes: { 'GET /places/reverse': refuseOutsideIndia },
  });

  await pressGps();

  expect(await screen.findByText(/outside India/)).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});

test('a late GPS fix does not replace the place picked meanwhile', async () => {
  const fix = createDeferred();
  const { onChange } = renderPicker({
    routes: {
      'GET /places': { items: [baner] },
      'GET /places/reverse': kothrud,
    },
    services: { location: { getPosition: () => fix.promise } },
  });
  await pressGps();
  await search('Baner');
  await userEvent.press(await screen.findByText('Baner'));

  fix.resolve({ outcome: 'found', position: kothrud });
  await advanceTime();

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('labels a city fallback as the city centre', async () => {
  const pune = buildPlace({
    name: 'Pune',
    label: 'Pune, Maharashtra',
    is_city_fallback: true,
  });
  renderPicker({ routes: { 'GET /places': { items: [pune] } } });
  await search('Unknown Nagar Pune');

  await userEvent.press(await screen.findByText('Pune (city centre)'));

  expect(screen.getByText(/The pin is at the city centre/)).toBeOnTheScreen();
});

test('says what to try when the search finds nothing', async () => {
  renderPicker({ routes: { 'GET /places': { items: [] } } });

  await search('zzzz');

  expect(await screen.findByText(/Try the PIN code/)).toBeOnTheScreen();
});

test('moving the pin updates the label', async () => {
  const { dragMapTo } = renderPicker({
    initialValue: kothrud,
    routes: { 'GET /places/reverse': baner },
  });

  await dragMapTo(baner);

  expect(await screen.findByText(baner.label)).toBeOnTheScreen();
});

test('a pin that cannot be named keeps its position without the old label', async () => {
  const { onChange, dragMapTo } = renderPicker({
    initialValue: kothrud,
    routes: { 'GET /places/reverse': refuse(500, 'Failed.') },
  });

  await dragMapTo(baner);

  await screen.findByText('Pinned location');
  expect(onChange).toHaveBeenLastCalledWith({
    lat: baner.lat,
    lng: baner.lng,
    label: '',
  });
});

test('a pin that was set offline is named when the connection returns', async () => {
  const { dragMapTo } = renderPicker({
    initialValue: kothrud,
    routes: {
      'GET /places/reverse': jest
        .fn(() => baner)
        .mockRejectedValueOnce(new Error('network failure')),
    },
  });
  await dragMapTo(baner);
  await screen.findByText('Pinned location');

  act(() => onlineManager.setOnline(true));

  expect(await screen.findByText(baner.label)).toBeOnTheScreen();
});

test('a pin moved outside India returns to its last place', async () => {
  const { dragMapTo } = renderPicker({
    initialValue: kothrud,
    routes: { 'GET /places/reverse': refuseOutsideIndia },
  });

  await dragMapTo({ lat: 0, lng: 0 });

  await screen.findByText(/outside India/);
  expect(screen.getByText(kothrud.label)).toBeOnTheScreen();
});
