import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { getLocales } from 'react-native-localize';

import { NativeMapView } from '../../components/map/NativeMapView';
import { TileMapView } from '../../components/map/TileMapView';
import type { Services } from '../types';
import { createWebSocketPushChannel } from '../webSocketPushChannel';
import type { BuildConfig } from './buildConfig';
import { createConnectivity } from './connectivity';
import { imagePicker } from './imagePicker';
import { links } from './links';
import { location } from './location';
import { permissions } from './permissions';
import { sharing } from './sharing';
import { tokenStore } from './tokenStore';

export function createNativeServices({
  apiUrl,
  appVersion,
  hasGoogleMapsKey,
}: BuildConfig): Services {
  return {
    apiUrl,
    appVersion,
    deviceLanguages: getLocales().map(locale => locale.languageCode),
    fetch: (request, init) => fetch(request, init),
    tokenStore,
    // Only the default instance excludes its files from iCloud backups.
    storage: AsyncStorage,
    connectivity: createConnectivity(),
    permissions,
    location,
    imagePicker,
    sharing,
    links,
    pushChannel: createWebSocketPushChannel(apiUrl),
    // On Android, react-native-maps starts the Google Maps SDK, which crashes without a key.
    MapView:
      Platform.OS === 'ios' || hasGoogleMapsKey ? NativeMapView : TileMapView,
  };
}
