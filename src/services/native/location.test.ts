import { NativeModules } from 'react-native';

const getCurrentPosition = jest.fn();
NativeModules.RNFusedLocation = {
  getCurrentPosition,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

// The library reads its native module on import.
const { location } = require('./location');

test('a fix gives the position', async () => {
  getCurrentPosition.mockImplementation((_options, onSuccess) =>
    onSuccess({ coords: { latitude: 18.5, longitude: 73.8 } }),
  );

  expect(await location.getPosition()).toEqual({
    outcome: 'found',
    position: { lat: 18.5, lng: 73.8 },
  });
});

test.each([
  ['PERMISSION_DENIED', 'denied', 1],
  ['POSITION_UNAVAILABLE', 'unavailable', 2],
  ['TIMEOUT', 'timed_out', 3],
  ['PLAY_SERVICE_NOT_AVAILABLE', 'unavailable', 4],
  ['SETTINGS_NOT_SATISFIED', 'unavailable', 5],
  ['INTERNAL_ERROR', 'unavailable', -1],
])('%s is %s', async (_name, outcome, code) => {
  getCurrentPosition.mockImplementation((_options, _onSuccess, onError) =>
    onError({ code }),
  );

  expect(await location.getPosition()).toEqual({ outcome });
});
