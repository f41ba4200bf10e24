const {getApiUrl} = require('./createApi');

const TOKENS_KEY = 'hereabouts.tokens';

// Runs in the page on every load. Storage is seeded once, so that a reload
// keeps what the app has stored or cleared since.
function prepareDevice({device, storage}) {
  window.fakeDevice = device;
  if (location.protocol === 'http:' && !sessionStorage.isStorageSeeded) {
    sessionStorage.isStorageSeeded = true;
    Object.assign(localStorage, storage);
  }
}

/** Returns the driver for the app in `page`, on a device at `position`. */
function createApp(page, position) {
  function waitForNavigator() {
    return page.waitForFunction(() => window.navigationRef?.isReady());
  }

  /** Starts the app, signed in as `user`, or as a fresh install without one. */
  async function open(options = {}) {
    const {user, device, preferences, storage, path = '/preview'} = options;
    await page.addInitScript(prepareDevice, {
      device: {position, ...device},
      storage: {
        ...(user && {[TOKENS_KEY]: JSON.stringify(user.tokens)}),
        ...(preferences && {preferences: JSON.stringify(preferences)}),
        ...storage,
      },
    });
    await page.goto(path);
    await waitForNavigator();
  }

  function openAsGuest(options) {
    return open({
      ...options,
      preferences: {isGuest: true, ...options?.preferences},
    });
  }

  async function restart() {
    await page.goto('/preview');
    await waitForNavigator();
  }

  function navigate(routeName, params) {
    return page.evaluate(
      route => window.navigationRef.navigate(...route),
      [routeName, params],
    );
  }

  function openTab(screen, params) {
    return navigate('Tabs', {screen, params});
  }

  /** Drags from the center of `locator` by `x` and `y` points. */
  async function drag(locator, {x = 0, y = 0}) {
    await locator.hover();
    const box = await locator.boundingBox();
    const startX = box.x + box.width / 2;
    const startY = box.y + box.height / 2;
    await page.mouse.down();
    await page.mouse.move(startX + x, startY + y, {steps: 12});
    await page.mouse.up();
  }

  /** Makes the API unreachable while Metro still serves the app. */
  async function setServerReachable(isReachable) {
    const apiPattern = `${getApiUrl()}/**`;
    await (isReachable
      ? page.unroute(apiPattern)
      : page.route(apiPattern, route => route.abort()));
  }

  function getDevice() {
    return page.evaluate(() => window.fakeDevice);
  }

  return {
    page,
    open,
    openAsGuest,
    restart,
    navigate,
    openTab,
    drag,
    setServerReachable,
    getDevice,
  };
}

module.exports = {createApp};
