const {expect, test} = require('./support/fixtures');

async function signInAsNewUser(page) {
  await page.getByRole('button', {name: 'Continue with Google'}).click();
  await page.getByRole('button', {name: 'New user'}).click();
}

test("a guest's Join resumes after signing in", async ({api, app, page}) => {
  const event = await api.publishEvent(await api.createOrganizer());
  await app.open();

  await page.getByRole('button', {name: 'Look around first'}).click();
  await page.getByText(event.title).click();
  await page.getByRole('button', {name: /^Join/}).click();
  await signInAsNewUser(page);

  await expect(page.getByRole('button', {name: /Leave/})).toBeVisible();
});

test('a guest who declines to sign in returns to the event', async ({
  api,
  app,
  page,
}) => {
  const event = await api.publishEvent(await api.createOrganizer());
  await app.openAsGuest();
  await app.navigate('EventDetail', {eventId: event.id});

  await page.getByRole('button', {name: /^Join/}).click();
  await page.getByRole('button', {name: 'Not now'}).click();

  await expect(page.getByRole('button', {name: /^Join/})).toBeVisible();
});

test('an event link opens the event on a fresh install', async ({
  api,
  app,
  page,
}) => {
  const event = await api.publishEvent(await api.createOrganizer());

  await app.open({path: `/preview#/e/${event.id}`});

  await expect(page.getByText(event.description)).toBeVisible();
});

test('an organizer link opens the profile', async ({api, app, page}) => {
  const organizer = await api.createOrganizer();

  await app.open({
    user: await api.createUser(),
    path: `/preview#/o/${organizer.id}`,
  });

  await expect(page.getByRole('button', {name: /^Follow/})).toBeVisible();
});

test('a new user who denies location picks a city instead', async ({
  app,
  page,
}) => {
  await app.open({device: {location: 'denied'}});
  await signInAsNewUser(page);

  await page.getByRole('button', {name: 'Use my location'}).click();
  await page.getByLabel('Search cities').fill('zurich');
  await page.getByRole('button', {name: 'Zürich, Switzerland'}).click();
  await page.getByRole('button', {name: 'Skip'}).click();
  await page.getByRole('button', {name: 'Skip'}).click();

  await expect(
    page.getByRole('button', {name: /Events near Zürich/}),
  ).toBeVisible();
});
