// The preview's entry point: the phone app in a browser, with stand-ins for the device.
import { AppRegistry, useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

import { App } from '../../src/App';
import { PhoneFormData } from './imageFiles';
import { previewServices } from './previewServices';

const PHONE_INSETS = { top: 40, bottom: 16, left: 0, right: 0 };

function PreviewRoot() {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={PHONE_INSETS}>
        <App services={previewServices} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

window.FormData = PhoneFormData;

AppRegistry.registerComponent('Aaspaas', () => PreviewRoot);
AppRegistry.runApplication('Aaspaas', {
  rootTag: document.getElementById('root'),
});
