import { Linking } from 'react-native';

import type { Links } from '../types';

export const links: Links = {
  openUrl: url =>
    Linking.openURL(url).then(
      () => 'opened',
      () => 'unavailable',
    ),
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', event =>
      listener(event.url),
    );
    return () => subscription.remove();
  },
};
