const {expect, test} = require('./support/fixtures');

/** The cache is written at most once a second, so a restart must wait for it. */
function waitUntilCached(page, text) {
  return page.waitForFunction(
    expectedText => localStorage.queryCache?.includes(expectedText),
    text,
  );
}

/** Loads Discover and one event, then starts the app again without a server. */
async function restartOffline({api, app, page}) {
  const organizer = await api.createOrganizer();
  const event = await api.publishEvent(organizer);
  await app.open({user: await api.createUser()});
  await page.getByText(event.title).click();
  await waitUntilCached(page, event.description);
  await app.setServerReachable(false);
  await app.restart();
  await expect(page.getByText(/You’re offline/)).toBeVisible();
  return {event, organizer};
}

test('an offline cold start shows the cached cards', async ({
  api,
  app,
  page,
}) => {
  const {event} = await restartOffline({api, app, page});

  await expect(page.getByText(event.title)).toBeVisible();
});

test('an opened event can be read after an offline cold start', async ({
  api,
  app,
  page,
}) => {
  const {event} = await restartOffline({api, app, page});

  await page.getByText(event.title).click();

  await expect(page.getByText(event.description)).toBeVisible();
});

test('a card swiped offline returns with a message', async ({
  api,
  app,
  page,
}) => {
  const {event} = await restartOffline({api, app, page});

  await app.drag(page.getByTestId('swipe-card'), {x: 180});

  await expect(
    page.getByText('Connect to change your favorites.'),
  ).toBeVisible();
  await expect(page.getByText(event.title)).toBeInViewport({ratio: 1});
});

test('reconnecting refreshes the cards', async ({api, app, page}) => {
  const {event, organizer} = await restartOffline({api, app, page});
  await organizer.post(`/events/${event.id}/cancel`);

  await app.setServerReachable(true);

  await expect(page.getByText(event.title)).toBeHidden();
});

test('cached Discover awaits no request', async ({api, app, page}) => {
  const event = await api.publishEvent(await api.createOrganizer());
  await app.open({user: await api.createUser()});
  await waitUntilCached(page, event.title);

  await page.route(`${api.url}/**`, () => {});
  await app.restart();

  await expect(page.getByText(event.title)).toBeVisible();
});

test("signing out removes the account's cached data", async ({
  api,
  app,
  page,
}) => {
  const user = await api.createUser();
  await app.open({user});
  await waitUntilCached(page, user.id);

  await page.getByRole('tab', {name: 'Profile'}).click();
  await page.getByRole('button', {name: 'Sign out'}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();

  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(user.id);
});
