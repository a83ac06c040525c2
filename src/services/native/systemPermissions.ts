import type { Permission } from 'react-native-permissions';

import type { PermissionName } from '../types';

/** Each needs its entry in AndroidManifest.xml, or in Info.plist and the Podfile. */
export const systemPermissions: Record<
  'android' | 'ios',
  Record<PermissionName, Permission[]>
> = {
  android: {
    // From Android 12, the precise permission can only be requested together with the approximate one.
    location: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ],
    camera: ['android.permission.CAMERA'],
  },
  ios: {
    location: ['ios.permission.LOCATION_WHEN_IN_USE'],
    camera: ['ios.permission.CAMERA'],
  },
};
