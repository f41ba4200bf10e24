/**
 * The state behind the fakes. A test sets the inputs and reads the outputs.
 *
 * `location` is 'granted', 'prompt' (denied until the app requests it),
 * 'denied', 'blocked', 'timeout' or 'unavailable'.
 */
export function createFakeDevice(overrides = {}) {
  return {
    location: 'granted',
    position: {lat: 41.89, lng: -87.645},
    isMapAvailable: true,
    pickedImages: [],
    tokens: null,

    files: {},
    shares: [],
    haptics: [],
    settingsOpenCount: 0,
    ...overrides,
  };
}
