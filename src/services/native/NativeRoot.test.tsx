import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeMapView } from '../../components/map/NativeMapView';
import { TileMapView } from '../../components/map/TileMapView';
import { ReleaseRoot } from './NativeRoot';
import { createNativeServices } from './nativeServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageCode: 'hi' }, { languageCode: 'en' }],
}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => false,
}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-maps', () => ({}));

const buildConfig = { apiUrl: 'https://api.test', appVersion: '1.0.0' };

afterEach(() => jest.restoreAllMocks());

test("a first launch shows Welcome in the phone's language", async () => {
  render(<ReleaseRoot {...buildConfig} />);

  expect(await screen.findByLabelText(/मोबाइल नंबर/)).toBeOnTheScreen();
});

test.each([
  ['ios', undefined, NativeMapView],
  ['android', true, NativeMapView],
  ['android', false, TileMapView],
])(
  '%s with hasGoogleMapsKey %s gets a map view that can start',
  (platform, hasGoogleMapsKey, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);

    const services = createNativeServices({ ...buildConfig, hasGoogleMapsKey });

    expect(services.MapView).toBe(expected);
  },
);
