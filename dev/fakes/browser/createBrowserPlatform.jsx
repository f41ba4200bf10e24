import {Image} from 'react-native';

import {createFakeDevice} from '../createFakeDevice';
import {createFakePlatform} from '../createFakePlatform';
import {BrowserMapView} from '../map/BrowserMapView';
import {BrowserMarker} from '../map/BrowserMarker';
import {BrowserDateTimePicker} from './BrowserDateTimePicker';
import {BrowserGradient} from './BrowserGradient';
import {browserImagePicker} from './browserImagePicker';
import {browserTokenStorage} from './browserTokenStorage';
import {createBrowserShare} from './createBrowserShare';

function prefetchImages(urls) {
  Promise.allSettled(urls.map(url => Image.prefetch(url)));
}

/**
 * Build the preview's platform from `{apiUrl, signIn, push}`. Its state is
 * `window.fakeDevice`, which a Playwright init script can set beforehand.
 */
export function createBrowserPlatform(members) {
  const device = createFakeDevice(window.fakeDevice);
  window.fakeDevice = device;
  const platform = createFakePlatform({device});

  function MapView(mapProps) {
    return <BrowserMapView {...mapProps} userPosition={device.position} />;
  }

  return {
    ...platform,
    tokenStorage: browserTokenStorage,
    map: {...platform.map, MapView, Marker: BrowserMarker},
    Gradient: BrowserGradient,
    prefetchImages,
    DateTimePicker: BrowserDateTimePicker,
    imagePicker: browserImagePicker,
    share: createBrowserShare(platform.share, device),
    ...members,
  };
}
