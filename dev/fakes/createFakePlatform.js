import {View} from 'react-native';

import {createFakeDevice} from './createFakeDevice';
import {createFakeLocation} from './createFakeLocation';
import {FakeCachedImage} from './FakeCachedImage';
import {FakeDateTimePicker} from './FakeDateTimePicker';
import {FakeMapView} from './map/FakeMapView';
import {FakeMarker} from './map/FakeMarker';

/** Build an in-memory platform, without `push`, whose state is `device`. */
export function createFakePlatform({
  device = createFakeDevice(),
  ...overrides
} = {}) {
  return {
    apiUrl: 'http://localhost',
    hideSplashScreen: async () => {},
    signIn: {
      requestCredential: async () => ({identityToken: 'fake-identity-token'}),
      signOut: async () => {},
    },
    tokenStorage: {
      load: async () => device.tokens,
      async save(tokens) {
        device.tokens = tokens;
      },
      async clear() {
        device.tokens = null;
      },
    },
    location: createFakeLocation(device),
    async openSystemSettings() {
      device.settingsOpenCount += 1;
    },
    map: {
      isAvailable: device.isMapAvailable,
      MapView: FakeMapView,
      Marker: FakeMarker,
    },
    Gradient: View,
    CachedImage: FakeCachedImage,
    prefetchImages: () => {},
    DateTimePicker: FakeDateTimePicker,
    imagePicker: {
      pickFromLibrary: async ({limit}) => device.pickedImages.slice(0, limit),
      takePhoto: async () => device.pickedImages.slice(0, 1),
    },
    share: {
      async shareLink(link) {
        device.shares.push(link);
      },
      async shareFile(file) {
        device.shares.push({...file, text: device.files[file.path]});
      },
    },
    files: {
      async writeCacheFile(name, text) {
        const path = `/cache/${name}`;
        device.files[path] = text;
        return path;
      },
    },
    haptics: {
      trigger(type) {
        device.haptics.push(type);
      },
    },
    ...overrides,
  };
}
