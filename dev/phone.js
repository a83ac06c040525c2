// The entry point of debug builds: the real device services, against the dev server.
import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { NativeRoot } from '../src/services/native/NativeRoot';

// The iOS simulator shares the computer's loopback, and `npm run android` forwards the port with adb.
const DEV_API_URL = 'http://127.0.0.1:8080';

function DebugRoot(buildConfig) {
  return <NativeRoot {...buildConfig} apiUrl={DEV_API_URL} />;
}

AppRegistry.registerComponent(appName, () => DebugRoot);
