const {test, expect} = require('./support/fixtures');

async function publishDraw(api) {
  const organizer = await api.createOrganizer();
  const event = await api.publishEvent(organizer);
  const draw = await api.createDraw(organizer, event);
  return {organizer, event, draw};
}

function pressButton({page}, name) {
  return page.getByRole('button', {name}).filter({visible: true}).click();
}

function getText({page}, text) {
  return page.getByText(text).filter({visible: true});
}

async function openEntryForm(app, event) {
  await app.navigate('EventDetail', {eventId: event.id});
  await pressButton(app, 'Enter draw');
}

async function submitFirstEntry(app) {
  await app.page.getByRole('checkbox', {name: /18 or older/}).click();
  await pressButton(app, /^Enter for/);
}

async function enterDraw(api, app, event) {
  const user = await api.createUser({coins: 50});
  await app.open({user});
  await openEntryForm(app, event);
  await submitFirstEntry(app);
  await pressButton(app, 'My entries');
  return user;
}

test('a balance of 5 cannot enter a draw that costs 10', async ({api, app}) => {
  const {event, draw} = await publishDraw(api);
  const user = await api.createUser({coins: 5});
  await app.open({user});

  await openEntryForm(app, event);

  await expect(getText(app, 'Not enough coins')).toBeVisible();
  await expect(getText(app, /^Enter for/)).toBeHidden();
  await pressButton(app, 'Earn more coins');
  await expect(app.page.getByLabel('Balance: 5 coins')).toBeVisible();
  expect((await user.get(`/draws/${draw.id}`)).totalEntries).toBe(0);
});

test('two users see each other’s entries in the total without refreshing', async ({
  api,
  app,
  otherApp,
}) => {
  const {event} = await publishDraw(api);
  await otherApp.open({user: await api.createUser({coins: 50})});
  await otherApp.navigate('EventDetail', {eventId: event.id});
  await expect(getText(otherApp, /each · 0 entries$/)).toBeVisible();

  await enterDraw(api, app, event);
  await expect(getText(otherApp, /each · 1 entry$/)).toBeVisible();

  await pressButton(otherApp, 'Enter draw');
  await pressButton(otherApp, 'One entry more');
  await submitFirstEntry(otherApp);
  await expect(getText(otherApp, /numbers are 2–3/)).toBeVisible();
  await expect(otherApp.page.getByLabel('Total, live: 3')).toBeVisible();
  await expect(app.page.getByLabel('Total, live: 3')).toBeVisible();
  await expect(app.page.getByLabel('Your odds: 1 in 3')).toBeVisible();
});

test('a retry after a lost response charges once', async ({api, app, page}) => {
  const {event} = await publishDraw(api);
  const user = await api.createUser({coins: 50});
  await app.open({user});
  await openEntryForm(app, event);
  await page.route(
    '**/draws/*/entries',
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );

  await submitFirstEntry(app);
  await expect(getText(app, /won’t be charged twice/)).toBeVisible();
  await expect(async () => {
    await pressButton(app, 'Try again');
    await expect(getText(app, /entry number is 1\./)).toBeVisible();
  }).toPass();

  expect((await user.get('/me')).coinBalance).toBe(40);
});

test('a winner checks the draw and the organizer confirms the prize code', async ({
  api,
  app,
  otherApp,
}) => {
  const {organizer, event} = await publishDraw(api);
  await enterDraw(api, app, event);

  await api.advanceEvent(event, 25);

  await pressButton(app, 'Show my prize code');
  const code = await getText(app, /^\w{4}-\w{4}$/).textContent();
  await pressButton(app, 'Check this draw');
  await expect(getText(app, 'The result checks out')).toBeVisible();
  await expect(getText(app, 'The secret didn’t change')).toBeVisible();

  await otherApp.open({user: organizer, preferences: {isOrganizerMode: true}});
  await otherApp.navigate('EventManage', {eventId: event.id});
  await pressButton(otherApp, /^Two backstage passes/);
  await expect(getText(otherApp, 'Maya Chen')).toBeVisible();
  await otherApp.page.getByLabel('Winner’s prize code').fill(code);
  await pressButton(otherApp, 'Confirm code');
  await expect(getText(otherApp, /^Prize collected/)).toBeVisible();
});

test('cancelling the event refunds an entrant who is watching My entries', async ({
  api,
  app,
}) => {
  const {organizer, event} = await publishDraw(api);
  await enterDraw(api, app, event);

  await organizer.post(`/events/${event.id}/cancel`);

  await expect(getText(app, '10 refunded')).toBeVisible();
  await expect(
    app.page.getByRole('button', {name: '50 coins, earn more'}),
  ).toBeVisible();
});

test('an organizer adds a draw with a photo from Event manage', async ({
  api,
  app,
  page,
}) => {
  const organizer = await api.createOrganizer();
  const event = await api.publishEvent(organizer);
  await app.open({user: organizer, preferences: {isOrganizerMode: true}});
  await app.navigate('EventManage', {eventId: event.id});

  await pressButton(app, /^Add a prize draw/);
  await page.getByLabel('Prize', {exact: true}).fill('Dinner for two');
  await page.getByLabel('How the winner collects').fill('Ask at the bar.');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(app, 'Add a photo');
  await (await fileChooser).setFiles('src/assets/images/poster-food.jpg');
  await expect(page.getByRole('button', {name: 'Remove photo'})).toBeVisible();
  await pressButton(app, 'Save draw');

  await expect(
    page.getByRole('button', {name: /^Dinner for two, 0 entries/}),
  ).toBeVisible();
  const {draw} = await organizer.get(`/events/${event.id}`);
  expect(draw.prizeImageUrl).toContain('/media/');
});

test('an organizer who is short of coins reaches the challenges', async ({
  api,
  app,
}) => {
  const {event} = await publishDraw(api);
  const user = await api.createOrganizer();
  await app.open({user, preferences: {isOrganizerMode: true}});
  await openEntryForm(app, event);

  await pressButton(app, 'Earn more coins');

  await expect(getText(app, 'More ways to earn')).toBeVisible();
});
