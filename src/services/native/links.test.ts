import { Linking } from 'react-native';

import { links } from './links';

test('a link that an app handles is opened', async () => {
  Linking.openURL.mockResolvedValue(true);

  expect(await links.openUrl('tel:+919000000001')).toBe('opened');
});

test('a link that no app handles is unavailable', async () => {
  Linking.openURL.mockRejectedValue(new Error('no activity'));

  expect(await links.openUrl('tel:+919000000001')).toBe('unavailable');
});

test('a launch without a link has no initial URL', async () => {
  Linking.getInitialURL.mockResolvedValue(undefined);

  expect(await links.getInitialUrl()).toBeNull();
});

test('a subscriber gets each incoming URL', () => {
  const listener = jest.fn();
  links.subscribe(listener);

  Linking.addEventListener.mock.lastCall[1]({ url: 'aaspaas://r/K7M4QX2P' });

  expect(listener).toHaveBeenCalledWith('aaspaas://r/K7M4QX2P');
});

test('unsubscribing removes the native listener', () => {
  const remove = jest.fn();
  Linking.addEventListener.mockReturnValue({ remove });

  links.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalled();
});
