import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {imagePicker} from '../../src/platform/imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const ASSET = {
  uri: 'file:///cache/photo.png',
  width: 400,
  height: 300,
  fileName: 'photo.png',
  type: 'image/png',
};

test('maps an asset to an image with a FormData file', async () => {
  launchImageLibrary.mockResolvedValue({assets: [ASSET]});

  expect(await imagePicker.pickFromLibrary({limit: 1})).toEqual([
    {
      uri: ASSET.uri,
      width: 400,
      height: 300,
      file: {uri: ASSET.uri, name: 'photo.png', type: 'image/png'},
    },
  ]);
});

test('resolves at most limit images', async () => {
  launchImageLibrary.mockResolvedValue({assets: [ASSET, ASSET, ASSET]});

  expect(await imagePicker.pickFromLibrary({limit: 2})).toHaveLength(2);
});

test('resolves no images on cancel', async () => {
  launchCamera.mockResolvedValue({didCancel: true});

  expect(await imagePicker.takePhoto()).toEqual([]);
});

test('rejects with the error code on denial', async () => {
  launchCamera.mockResolvedValue({errorCode: 'permission'});

  await expect(imagePicker.takePhoto()).rejects.toMatchObject({
    code: 'permission',
  });
});
