const {getApiUrl} = require('../../support/createApi');

const FILLER_TEXT =
  'Wonderfully Extraordinary Neighborhood Midsummer Masquerade Celebration ';

const MAX_TEXT_LENGTHS = {
  address: 120,
  bio: 300,
  description: 2000,
  displayName: 50,
  priceText: 40,
  prize: 80,
  text: 500,
  title: 80,
  venueName: 80,
};

function lengthenText(key, value) {
  return typeof value === 'string' && key in MAX_TEXT_LENGTHS
    ? `${value} `.padEnd(MAX_TEXT_LENGTHS[key], FILLER_TEXT).trim()
    : value;
}

function emptyLists(key, value) {
  if (key === 'items') {
    return [];
  }
  return key === 'nextCursor' ? null : value;
}

function routeApiReads(page, pathPattern, handleRoute) {
  return page.route(
    url =>
      url.origin === getApiUrl() &&
      pathPattern.test(url.pathname) &&
      !/^\/(media|posters)\/|\/stream$/.test(url.pathname),
    route =>
      route.request().method() === 'GET'
        ? handleRoute(route)
        : route.fallback(),
  );
}

function rewriteResponses(page, pathPattern, reviveValue) {
  return routeApiReads(page, pathPattern, async route => {
    const response = await route.fetch();
    const isJson = response.headers()['content-type']?.includes('json');
    const json = isJson
      ? JSON.parse(await response.text(), reviveValue)
      : undefined;
    await route.fulfill({response, json});
  });
}

/**
 * The states in which a scene is captured. `beforeOpen` and `afterOpen` put the
 * page into the state; one that `needsDataPath` alters the scene's own requests.
 */
const STATES = {
  loaded: {},
  dark: {beforeOpen: page => page.emulateMedia({colorScheme: 'dark'})},
  small: {
    async beforeOpen(page) {
      await page.setViewportSize({width: 320, height: 568});
      await rewriteResponses(page, /./, lengthenText);
    },
  },
  loading: {
    needsDataPath: true,
    hasPendingRequests: true,
    beforeOpen: (page, dataPath) => routeApiReads(page, dataPath, () => {}),
  },
  empty: {
    needsDataPath: true,
    beforeOpen: (page, dataPath) =>
      rewriteResponses(page, dataPath, emptyLists),
  },
  error: {
    needsDataPath: true,
    beforeOpen: (page, dataPath) =>
      routeApiReads(page, dataPath, route =>
        route.fulfill({
          status: 500,
          json: {code: 'internal_error', message: 'Something went wrong.'},
        }),
      ),
    afterOpen: page =>
      page
        .getByRole('button', {name: /retry|try again/i})
        .first()
        .waitFor(),
  },
  offline: {
    needsDataPath: true,
    afterOpen: page => page.context().setOffline(true),
  },
};

module.exports = {STATES};
