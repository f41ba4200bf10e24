import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';

import {location} from '../../src/platform/location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} =
  PermissionsAndroid.PERMISSIONS;

function mockPosition() {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({coords: {latitude: 41.9, longitude: -87.6}}),
  );
}

function mockPositionError(code) {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({code}),
  );
}

afterEach(() => {
  Geolocation.getCurrentPosition.mockReset();
  Geolocation.requestAuthorization.mockReset();
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  });

  test.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['never_ask_again', 'blocked'],
  ])('maps the coarse permission %s to %s', async (result, expected) => {
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
      [ACCESS_FINE_LOCATION]: 'denied',
      [ACCESS_COARSE_LOCATION]: result,
    });

    expect(await location.requestPermission()).toBe(expected);
  });

  test('resolves the coordinates', async () => {
    mockPosition();

    expect(await location.getPosition()).toEqual({lat: 41.9, lng: -87.6});
  });

  test.each([
    [1, 'denied'],
    [2, 'unavailable'],
    [3, 'timeout'],
  ])('maps position error %i to %s', async (nativeCode, code) => {
    mockPositionError(nativeCode);

    await expect(location.getPosition()).rejects.toMatchObject({code});
  });

  test('rejects as denied without permission', async () => {
    PermissionsAndroid.check.mockResolvedValue(false);

    await expect(location.getPosition()).rejects.toMatchObject({
      code: 'denied',
    });
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('rejects as denied before the first prompt', async () => {
    await expect(location.getPosition()).rejects.toMatchObject({
      code: 'denied',
    });
  });

  test('reads the position after the prompt is accepted', async () => {
    Geolocation.requestAuthorization.mockImplementation(onGrant => onGrant());

    expect(await location.requestPermission()).toBe('granted');
    mockPosition();
    expect(await location.getPosition()).toEqual({lat: 41.9, lng: -87.6});
  });

  test('maps a refused prompt to blocked', async () => {
    Geolocation.requestAuthorization.mockImplementation((_onGrant, onRefusal) =>
      onRefusal({code: 1}),
    );

    expect(await location.requestPermission()).toBe('blocked');
  });

  test('resolves an earlier refusal, which fires no callback', async () => {
    mockPositionError(1);

    expect(await location.requestPermission()).toBe('blocked');
  });

  test('resolves an earlier grant, which fires no callback', async () => {
    mockPosition();

    expect(await location.requestPermission()).toBe('granted');
  });
});
