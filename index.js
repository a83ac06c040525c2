// The entry point of release builds. Debug builds start from dev/phone.js.
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { ReleaseRoot } from './src/services/native/NativeRoot';

AppRegistry.registerComponent(appName, () => ReleaseRoot);
