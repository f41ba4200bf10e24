const {getButton, getTopCard, openFavorites} = require('./support/locators');
const {expect, getTimeFromNow, test} = require('./support/fixtures');

const SWIPE_RIGHT = {x: 180};
const SWIPE_LEFT = {x: -180};

async function publishTwoEvents(api) {
  const organizer = await api.createOrganizer();
  const firstEvent = await api.publishEvent(organizer, {title: 'Jazz night'});
  await api.publishEvent(organizer, {
    title: 'Taco crawl',
    categoryId: 'food',
    startAt: getTimeFromNow(25),
  });
  return firstEvent;
}

test('a first sign-in with Google gives a participant with no coins and no favorites', async ({
  app,
  page,
}) => {
  await app.open();
  await getButton(page, 'Continue with Google').click();
  const response = page.waitForResponse(/\/auth\/google$/);
  await getButton(page, 'New user').click();
  expect((await (await response).json()).user.role).toBe('participant');
  for (let stepIndex = 0; stepIndex < 3; stepIndex += 1) {
    await getButton(page, 'Skip').click();
  }

  await expect(getButton(page, /^0 coins/)).toBeVisible();
  await openFavorites(page);
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
});

test('the card of a running event shows "Live now"', async ({
  api,
  app,
  page,
}) => {
  const event = await api.publishEvent(await api.createOrganizer());
  await api.advanceEvent(event, 25);

  await app.open({user: await api.createUser()});

  await expect(getTopCard(page)).toContainText(event.title);
  await expect(getTopCard(page).getByText('Live now')).toBeVisible();
});

test('dragging a card right lists it in Favorites and raises its count by 1', async ({
  api,
  app,
  page,
}) => {
  const event = await publishTwoEvents(api);
  await app.open({user: await api.createUser()});

  await app.drag(getTopCard(page), SWIPE_RIGHT);

  await expect(getTopCard(page)).toContainText('Taco crawl');
  await openFavorites(page);
  await expect(getButton(page, /^Jazz night,/)).toBeVisible();
  const {favoriteCount} = await api.guest.get(`/events/${event.id}`);
  expect(favoriteCount).toBe(event.favoriteCount + 1);
});

test('Undo brings back a skipped card, which can be swiped again', async ({
  api,
  app,
  page,
}) => {
  await publishTwoEvents(api);
  await app.open({user: await api.createUser()});
  await app.drag(getTopCard(page), SWIPE_LEFT);
  await expect(getTopCard(page)).toContainText('Taco crawl');

  await getButton(page, 'Undo').click();

  await expect(getTopCard(page)).toContainText('Jazz night');
  await app.drag(getTopCard(page), SWIPE_LEFT);
  await expect(getTopCard(page)).toContainText('Taco crawl');
});

test('skips outlast a restart until "Show skipped again"', async ({
  api,
  app,
  page,
}) => {
  await publishTwoEvents(api);
  await app.open({user: await api.createUser()});
  await getButton(page, 'Skip').click();
  await expect(getTopCard(page)).toContainText('Taco crawl');
  await getButton(page, 'Skip').click();
  await expect(page.getByText('You’re all caught up')).toBeVisible();

  await app.restart();
  await getButton(page, 'Show skipped again').click();

  await expect(getTopCard(page)).toContainText('Jazz night');
  await expect(getTopCard(page)).toBeInViewport({ratio: 1});
});

test('a card swiped while the server is unreachable returns', async ({
  api,
  app,
  page,
}) => {
  await publishTwoEvents(api);
  await app.open({user: await api.createUser()});
  await expect(getTopCard(page)).toContainText('Jazz night');
  await app.setServerReachable(false);

  await app.drag(getTopCard(page), SWIPE_RIGHT);

  await expect(
    page.getByText(/can’t reach Hereabouts|Connect to/),
  ).toBeVisible();
  await expect(getTopCard(page)).toContainText('Jazz night');
  await expect(getTopCard(page)).toBeInViewport({ratio: 1});
});

test('a guest who swipes right signs in and finds the event saved', async ({
  api,
  app,
  page,
}) => {
  await publishTwoEvents(api);
  await app.openAsGuest();

  await app.drag(getTopCard(page), SWIPE_RIGHT);
  await getButton(page, 'Continue with Google').click();
  await getButton(page, 'New user').click();

  await expect(getTopCard(page)).toContainText('Taco crawl');
  await openFavorites(page);
  await expect(getButton(page, /^Jazz night,/)).toBeVisible();
});

test('a category filter narrows the cards and the list', async ({
  api,
  app,
  page,
}) => {
  await publishTwoEvents(api);
  await app.openAsGuest();

  await page.getByRole('checkbox', {name: 'Food & drink'}).click();
  await expect(getTopCard(page)).toContainText('Taco crawl');
  await getButton(page, 'Show as list').click();

  await expect(getButton(page, /^Taco crawl,/)).toBeVisible();
  await expect(page.getByText('Jazz night')).toBeHidden();
});

test('an empty feed offers the smallest radius that has an event', async ({
  api,
  app,
  page,
  position,
}) => {
  const event = await api.publishEvent(await api.createOrganizer(), {
    lat: position.lat + 0.3,
  });
  await app.openAsGuest();

  await expect(page.getByText('No events match – widen radius')).toBeVisible();
  await getButton(page, 'Widen to 34 km').click();

  await expect(getTopCard(page)).toContainText(event.title);
});

test('search ignores case and accents and remembers the search', async ({
  api,
  app,
  page,
}) => {
  const organizer = await api.createOrganizer();
  await api.publishEvent(organizer, {title: 'Café Öl tasting'});
  await api.publishEvent(organizer, {title: 'Taco crawl'});
  await app.openAsGuest();

  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('CAFE ol');
  await expect(getButton(page, /^Café Öl tasting,/)).toBeVisible();
  await expect(getButton(page, /^Taco crawl,/)).toBeHidden();
  await getButton(page, /^Café Öl tasting,/).click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Clear search').click();

  await expect(getButton(page, 'CAFE ol')).toBeVisible();
});
