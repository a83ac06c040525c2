import { useState } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { App } from '../../App';
import { type BuildConfig, parseReleaseApiUrl } from './buildConfig';
import { createNativeServices } from './nativeServices';

/** The app on a phone. MainActivity and AppDelegate pass the build's settings as root props. */
export function NativeRoot(buildConfig: BuildConfig) {
  const [services] = useState(() => createNativeServices(buildConfig));
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

export function ReleaseRoot({ apiUrl, ...buildConfig }: BuildConfig) {
  return <NativeRoot {...buildConfig} apiUrl={parseReleaseApiUrl(apiUrl)} />;
}
