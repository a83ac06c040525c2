import { Share } from 'react-native';

import { sharing } from './sharing';

test.each([
  [Share.sharedAction, 'shared'],
  [Share.dismissedAction, 'cancelled'],
])('%s is %s', async (action, expected) => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action });

  expect(await sharing.shareText('A job near you')).toBe(expected);
});

test('a sheet that fails to open is unavailable', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('no activity'));

  expect(await sharing.shareText('A job near you')).toBe('unavailable');
});
