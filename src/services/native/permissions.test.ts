import { Platform } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';

import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
])('the system status %s is %s', async (systemStatus, expected) => {
  checkMultiple.mockResolvedValue({ 'ios.permission.CAMERA': systemStatus });

  expect(await permissions.check('camera')).toBe(expected);
});

test('an approximate location counts as granted', async () => {
  requestMultiple.mockResolvedValue({ [FINE]: 'blocked', [COARSE]: 'granted' });

  expect(await permissions.request('location')).toBe('granted');
});

test.each([
  ['android', [FINE, COARSE]],
  ['ios', ['ios.permission.LOCATION_WHEN_IN_USE']],
])('%s requests its own location permissions', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  requestMultiple.mockResolvedValue({ [expected[0]]: 'denied' });

  await permissions.request('location');

  expect(requestMultiple).toHaveBeenLastCalledWith(expected);
});
