import {usePlatform} from '../context/PlatformContext';
import {showToast} from '../utils/toast';

/** Each function resolves the picked images, or none after a cancel or a failure. */
export function useImagePicker() {
  const {imagePicker, openSystemSettings} = usePlatform();

  function handleError({code}) {
    if (code === 'permission') {
      showToast('Allow access to your camera and photos in Settings.', {
        type: 'error',
        action: {label: 'Settings', onPress: openSystemSettings},
      });
    } else if (code === 'camera_unavailable') {
      showToast('The camera isn’t available on this phone.', {type: 'error'});
    } else {
      showToast('That photo couldn’t be opened. Try another.', {type: 'error'});
    }
    return [];
  }

  return {
    pickFromLibrary: (limit = 1) =>
      imagePicker.pickFromLibrary({limit}).catch(handleError),
    takePhoto: () => imagePicker.takePhoto().catch(handleError),
  };
}
