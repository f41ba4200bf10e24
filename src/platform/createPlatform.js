import {Linking} from 'react-native';
import BootSplash from 'react-native-bootsplash';

import {CachedImage, prefetchImages} from './CachedImage';
import {DateTimePicker} from './DateTimePicker';
import {files} from './files';
import {Gradient} from './Gradient';
import {haptics} from './haptics';
import {imagePicker} from './imagePicker';
import {location} from './location';
import {map} from './map';
import {push} from './push';
import {share} from './share';
import {tokenStorage} from './tokenStorage';

/** Build the phone's platform. The entry point chooses `apiUrl` and `signIn`. */
export function createPlatform({apiUrl, signIn}) {
  return {
    apiUrl,
    signIn,
    hideSplashScreen: () => BootSplash.hide({fade: true}),
    openSystemSettings: () => Linking.openSettings(),
    tokenStorage,
    location,
    map,
    Gradient,
    CachedImage,
    prefetchImages,
    DateTimePicker,
    imagePicker,
    share,
    files,
    haptics,
    push,
  };
}
