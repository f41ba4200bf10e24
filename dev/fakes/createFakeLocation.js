const ERROR_CODES = {
  prompt: 'denied',
  denied: 'denied',
  blocked: 'denied',
  timeout: 'timeout',
  unavailable: 'unavailable',
};

export function createFakeLocation(device) {
  return {
    async requestPermission() {
      if (device.location === 'prompt') {
        device.location = 'granted';
      }
      return ['denied', 'blocked'].includes(device.location)
        ? device.location
        : 'granted';
    },
    async getPosition() {
      const code = ERROR_CODES[device.location];
      if (code) {
        throw Object.assign(new Error(`getPosition failed: ${code}`), {code});
      }
      return device.position;
    },
  };
}
