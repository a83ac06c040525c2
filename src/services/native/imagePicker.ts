import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';

import type { ImagePicker, ImageResult } from '../types';
import { permissions } from './permissions';

const MAX_SIDE_PIXELS = 1024;

// The server accepts JPEG and PNG. Without these options, iOS can return HEIC under a .jpg name.
const options: OptionsCommon = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  maxWidth: MAX_SIDE_PIXELS,
  maxHeight: MAX_SIDE_PIXELS,
  quality: 0.8,
};

function toImageResult(response: ImagePickerResponse): ImageResult {
  if (response.didCancel) {
    return { outcome: 'cancelled' };
  }
  if (response.errorCode === 'permission') {
    return { outcome: 'denied' };
  }
  const asset = response.assets?.[0];
  if (!asset?.uri) {
    return { outcome: 'unavailable' };
  }
  return {
    outcome: 'picked',
    file: { uri: asset.uri, name: 'image', type: asset.type ?? 'image/jpeg' },
  };
}

export const imagePicker: ImagePicker = {
  async pickImage(source) {
    if (source === 'gallery') {
      return toImageResult(await launchImageLibrary(options));
    }
    const status = await permissions.request('camera');
    if (status !== 'granted') {
      return { outcome: status === 'unavailable' ? 'unavailable' : 'denied' };
    }
    return toImageResult(await launchCamera(options));
  },
};
