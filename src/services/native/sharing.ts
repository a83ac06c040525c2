import { Share } from 'react-native';

import type { Sharing } from '../types';

export const sharing: Sharing = {
  /** Android does not report a cancelled sheet. */
  shareText: message =>
    Share.share({ message }).then(
      ({ action }) => (action === Share.sharedAction ? 'shared' : 'cancelled'),
      () => 'unavailable',
    ),
};
