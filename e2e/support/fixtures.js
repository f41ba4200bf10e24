const {expect, test: baseTest} = require('@playwright/test');

const {createApi, getTimeFromNow, guest} = require('./createApi');
const {createApp} = require('./createApp');

/** Picks a point in the South Pacific that has no event in the widest radius. */
async function findVacantPosition() {
  for (;;) {
    const lat = Number((-50 + Math.random() * 40).toFixed(2));
    const lng = Number((-150 + Math.random() * 60).toFixed(2));
    const feed = await guest.get(`/events?lat=${lat}&lng=${lng}&radius=100`);
    if (feed.items.length === 0) {
      return {lat, lng};
    }
  }
}

const test = baseTest.extend({
  // Each test has its own area, so its feed holds only the events it publishes.
  position: async ({}, use) => use(await findVacantPosition()),

  api: ({position}, use) => use(createApi(position)),

  pageErrors: async ({}, use) => {
    const pageErrors = [];
    await use(pageErrors);
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },

  page: ({page, pageErrors}, use) => {
    page.on('pageerror', error =>
      pageErrors.push(error.stack || error.message),
    );
    return use(page);
  },

  app: ({page, position}, use) => use(createApp(page, position)),

  // A second device, in a browser context of its own.
  otherApp: async ({browser, pageErrors, position}, use) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    page.on('pageerror', error =>
      pageErrors.push(error.stack || error.message),
    );
    await use(createApp(page, position));
    await context.close();
  },
});

module.exports = {expect, getTimeFromNow, test};
