import {Platform} from 'react-native';
import Config from 'react-native-config';

import {MapView} from './MapView';
import {Marker} from './Marker';

export const map = {
  // Apple Maps needs no key. Google Maps crashes when mounted without one.
  isAvailable: Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY),
  MapView,
  Marker,
};
