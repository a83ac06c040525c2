import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { requestMultiple } from 'react-native-permissions';

import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const asset = { uri: 'file:///photo.png', type: 'image/png' };

function setCameraPermission(status) {
  requestMultiple.mockResolvedValue({ 'ios.permission.CAMERA': status });
}

beforeEach(() => jest.clearAllMocks());

test('the gallery gives a file without a permission request', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [asset] });

  const result = await imagePicker.pickImage('gallery');

  expect(result).toEqual({
    outcome: 'picked',
    file: { ...asset, name: 'image' },
  });
  expect(requestMultiple).not.toHaveBeenCalled();
});

test('the gallery is asked for a format other than HEIC', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await imagePicker.pickImage('gallery');

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ assetRepresentationMode: 'compatible' }),
  );
});

test.each([
  [{ assets: [asset] }, 'picked'],
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  [{ errorCode: 'others' }, 'unavailable'],
  [{ assets: [] }, 'unavailable'],
])('the camera response %j is %s', async (response, outcome) => {
  setCameraPermission('granted');
  launchCamera.mockResolvedValue(response);

  expect(await imagePicker.pickImage('camera')).toMatchObject({ outcome });
});

test.each([
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('a %s permission keeps the camera closed', async (status, outcome) => {
  setCameraPermission(status);

  expect(await imagePicker.pickImage('camera')).toEqual({ outcome });
  expect(launchCamera).not.toHaveBeenCalled();
});
