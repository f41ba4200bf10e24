const {randomUUID} = require('node:crypto');

const {test, expect, getTimeFromNow} = require('./support/fixtures');
const {getButton} = require('./support/locators');

// The queue is shared by all tests and sorted by start, so this comes first.
function getImminentStart() {
  return getTimeFromNow(0.1);
}

function createUniqueText(prefix) {
  return `${prefix} ${randomUUID().slice(0, 4)}`;
}

async function openModeration(api, app) {
  await app.open({user: await api.signIn('moderator')});
  await app.navigate('Moderation');
}

test('an approved event reaches the map, and a follower gets a push that opens it', async ({
  api,
  app,
  page,
  otherApp,
}) => {
  const title = createUniqueText('Late set');
  const organizer = await api.createOrganizer();
  const follower = await api.createUser();
  await follower.post(`/organizers/${organizer.id}/follow`);
  const event = await api.submitEvent(organizer, {
    title,
    startAt: getImminentStart(),
  });
  const registration = page.waitForResponse(/push-token/);
  await app.open({user: follower});
  await registration;

  await openModeration(api, otherApp);
  await getButton(otherApp.page, `Approve ${title}`).click();

  await page
    .getByRole('button', {name: new RegExp(`^Push notification.*${title}`)})
    .click();
  await expect(page.getByRole('heading', {name: title}).first()).toBeVisible();
  expect((await organizer.get(`/events/${event.id}`)).status).toBe('published');
  await getButton(page, 'Back').click();
  await app.openTab('Map');
  await expect(
    page.getByTestId('map').getByRole('button', {name: title}),
  ).toBeVisible();
});

test('the organizer reads the reason for a rejection in the notice list', async ({
  api,
  app,
  page,
  otherApp,
}) => {
  const title = createUniqueText('Open mic');
  const organizer = await api.createOrganizer();
  await api.submitEvent(organizer, {title, startAt: getImminentStart()});

  await openModeration(api, otherApp);
  await getButton(otherApp.page, `Reject ${title}`).click();
  await otherApp.page.getByLabel('Reason').fill('Name the performers.');
  await getButton(otherApp.page, 'Reject event').click();
  await expect(otherApp.page.getByText(title)).toHaveCount(0);

  await app.open({user: organizer});
  await getButton(page, 'Notifications, 1 unread').click();
  await page.getByRole('button', {name: /Name the performers/}).click();
  await expect(page.getByRole('heading', {name: 'Manage event'})).toBeVisible();
});

test('a reported review is hidden, and restored from the history', async ({
  api,
  app,
  page,
  otherApp,
}) => {
  const text = createUniqueText('Cheap watches');
  const organizer = await api.createOrganizer();
  const author = await api.createUser({displayName: 'Sam Rivera'});
  const event = await api.publishEvent(organizer);
  await author.post(`/events/${event.id}/join`);
  await api.advanceEvent(event, 30);
  await author.post(`/events/${event.id}/reviews`, {rating: 1, text});
  const getReviewCount = async () =>
    (await api.guest.get(`/organizers/${organizer.id}`)).reviewCount;

  await otherApp.open({user: await api.createUser()});
  await otherApp.navigate('OrganizerProfile', {organizerId: organizer.id});
  await otherApp.page.getByRole('button', {name: /by Sam Rivera/}).click();
  await getButton(otherApp.page, 'Report review').click();
  await otherApp.page.getByRole('radio', {name: 'Spam or a scam'}).click();
  await getButton(otherApp.page, 'Send report').click();
  await expect(otherApp.page.getByText(/A moderator will/)).toBeVisible();

  const card = page.getByRole('article').filter({hasText: text});
  const sheet = page.getByRole('dialog');
  await openModeration(api, app);
  await page.getByRole('tab', {name: 'Reports'}).click();
  await getButton(card, 'Hide review').click();
  await sheet.getByLabel('Reason').fill('It is an advertisement.');
  await getButton(sheet, 'Hide review').click();
  await expect(card).toHaveCount(0);
  expect(await getReviewCount()).toBe(0);

  await page.getByRole('tab', {name: 'History'}).click();
  await page.getByRole('radio', {name: 'Hidden and suspended'}).click();
  await getButton(card, 'Restore review').click();
  await sheet.getByLabel('Reason').fill('It was a joke.');
  await getButton(sheet, 'Restore review').click();
  await expect(card).toHaveCount(0);
  expect(await getReviewCount()).toBe(1);
});
