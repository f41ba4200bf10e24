import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

const MAX_SIDE_PX = 2560;
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_SIDE_PX,
  maxHeight: MAX_SIDE_PX,
  // Together these make iOS encode HEIC, which the server rejects, as JPEG.
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

function readImages({errorCode, errorMessage, assets = []}) {
  if (errorCode) {
    const message = `Image picker failed: ${errorMessage ?? errorCode}`;
    throw Object.assign(new Error(message), {code: errorCode});
  }
  return assets.map(({uri, width, height, fileName, type}) => ({
    uri,
    width,
    height,
    file: {uri, name: fileName ?? 'photo.jpg', type: type ?? 'image/jpeg'},
  }));
}

/** Rejects with `code` 'permission', 'camera_unavailable' or 'others'. */
export const imagePicker = {
  async pickFromLibrary({limit}) {
    const response = await launchImageLibrary({
      ...PICKER_OPTIONS,
      selectionLimit: limit,
    });
    // Android's fallback document picker ignores selectionLimit.
    return readImages(response).slice(0, limit);
  },

  takePhoto: () => launchCamera(PICKER_OPTIONS).then(readImages),
};
