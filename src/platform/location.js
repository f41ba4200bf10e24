import AsyncStorage from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';

const POSITION_OPTIONS = {timeout: 10_000, maximumAge: 60_000};
const IOS_PROMPT_TIMEOUT_MS = 60_000;
const IOS_PROMPTED_KEY = 'location.hasPrompted';
// Keyed by the W3C GeolocationPositionError codes.
const ERROR_CODES = {1: 'denied', 2: 'unavailable', 3: 'timeout'};

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  // The Play Services provider ignores `timeout`.
  locationProvider: 'android',
});

function createLocationError(code) {
  return Object.assign(new Error(`getPosition failed: ${code}`), {code});
}

function readPosition(options) {
  return new Promise((resolve, reject) =>
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      ({code}) =>
        reject(createLocationError(ERROR_CODES[code] ?? 'unavailable')),
      options,
    ),
  );
}

async function requestAndroidPermission() {
  const {PERMISSIONS, RESULTS} = PermissionsAndroid;
  const results = await PermissionsAndroid.requestMultiple([
    PERMISSIONS.ACCESS_FINE_LOCATION,
    PERMISSIONS.ACCESS_COARSE_LOCATION,
  ]);
  // "Approximate" grants the coarse permission alone, which is enough.
  const result = results[PERMISSIONS.ACCESS_COARSE_LOCATION];
  if (result === RESULTS.GRANTED) {
    return 'granted';
  }
  return result === RESULTS.NEVER_ASK_AGAIN ? 'blocked' : 'denied';
}

// iOS prompts once, so a refusal is always 'blocked'.
async function requestIosPermission() {
  await AsyncStorage.setItem(IOS_PROMPTED_KEY, 'true');
  const promptResult = new Promise(resolve =>
    Geolocation.requestAuthorization(
      () => resolve('granted'),
      () => resolve('blocked'),
    ),
  );
  // requestAuthorization calls back only when the status changes. A position
  // request reveals a status that was decided earlier.
  const earlierResult = readPosition({
    ...POSITION_OPTIONS,
    timeout: IOS_PROMPT_TIMEOUT_MS,
  }).then(
    () => 'granted',
    error => (error.code === 'denied' ? 'blocked' : 'granted'),
  );
  return Promise.race([promptResult, earlierResult]);
}

// Without permission the library never calls back on Android, and before the
// first prompt it waits for the timeout on iOS.
async function canReadPosition() {
  return Platform.OS === 'android'
    ? PermissionsAndroid.check(
        PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
      )
    : (await AsyncStorage.getItem(IOS_PROMPTED_KEY)) !== null;
}

export const location = {
  requestPermission: () =>
    Platform.OS === 'android'
      ? requestAndroidPermission()
      : requestIosPermission(),

  async getPosition() {
    if (!(await canReadPosition())) {
      throw createLocationError('denied');
    }
    return readPosition(POSITION_OPTIONS);
  },
};
