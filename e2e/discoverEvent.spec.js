const ICAL = require('ical.js');

const {getButton, getTopCard, openFavorites} = require('./support/locators');
const {expect, test} = require('./support/fixtures');

async function publishFullEvent(api, capacity) {
  const event = await api.publishEvent(await api.createOrganizer(), {capacity});
  const attendees = await Promise.all(
    Array.from({length: capacity}, () => api.createUser()),
  );
  for (const attendee of attendees) {
    await attendee.post(`/events/${event.id}/join`);
  }
  return {event, attendees};
}

async function openTopCard(app, user) {
  await app.open({user});
  await getTopCard(app.page).click();
}

test('a joined event is under Going until the user leaves it', async ({
  api,
  app,
  page,
}) => {
  await api.publishEvent(await api.createOrganizer(), {title: 'Jazz night'});
  await openTopCard(app, await api.createUser());

  await getButton(page, 'Join').click();
  await expect(getButton(page, 'Leave')).toBeVisible();
  await getButton(page, 'Back').click();
  await openFavorites(page, 'Going');
  await getButton(page, /^Jazz night,.*Going$/).click();
  await getButton(page, 'Leave').click();
  await getButton(page, 'Leave event').click();
  await expect(getButton(page, 'Join')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByText('No plans yet')).toBeVisible();
});

test('a third user sees "Full" with Join disabled once 2 of 2 have joined', async ({
  api,
  app,
  page,
}) => {
  await publishFullEvent(api, 2);

  await openTopCard(app, await api.createUser());

  await expect(getButton(page, 'Full')).toBeDisabled();
  await expect(getButton(page, /^Join( ·|$)/)).toBeHidden();
});

test('the first user on the waitlist gets a freed seat', async ({
  api,
  app,
  page,
}) => {
  const {event, attendees} = await publishFullEvent(api, 1);
  await openTopCard(app, await api.createUser());
  await getButton(page, 'Join waitlist').click();
  await expect(page.getByText('1st in line', {exact: true})).toBeVisible();
  await (await api.createUser()).post(`/events/${event.id}/waitlist`);

  await attendees[0].delete(`/events/${event.id}/join`);
  await app.restart();

  await app.navigate('EventDetail', {eventId: event.id});
  await expect(page.getByText('You’re going', {exact: true})).toBeVisible();
});

test('"Add to calendar" opens a file with the same title and instants', async ({
  api,
  app,
  page,
}) => {
  const event = await api.publishEvent(await api.createOrganizer(), {
    title: 'Zoë, Jo; and friends',
  });
  await openTopCard(app, await api.createUser());

  const request = page
    .context()
    .waitForEvent('request', candidate => candidate.url().endsWith('.ics'));
  await getButton(page, 'Add to calendar').click();
  const text = await (await fetch((await request).url())).text();

  const entry = new ICAL.Event(
    ICAL.Component.fromString(text).getFirstSubcomponent('vevent'),
  );
  expect(entry.summary).toBe(event.title);
  expect(entry.startDate.toJSDate()).toEqual(new Date(event.startAt));
  expect(entry.endDate.toJSDate()).toEqual(new Date(event.endAt));
});

test('Share passes a link that opens the event page', async ({
  api,
  app,
  page,
}) => {
  const event = await api.publishEvent(await api.createOrganizer());
  await openTopCard(app, await api.createUser());

  await getButton(page, 'Share').click();

  const [{url}] = (await app.getDevice()).shares;
  await page.goto(url);
  await expect(page.getByRole('heading', {name: event.title})).toBeVisible();
});

test('an announcement appears on Event detail for a user who joined', async ({
  api,
  app,
  page,
}) => {
  const organizer = await api.createOrganizer();
  const event = await api.publishEvent(organizer);
  const user = await api.createUser();
  await user.post(`/events/${event.id}/join`);
  const text = 'Use the side entrance.';
  await organizer.post(`/events/${event.id}/announcements`, {text});

  await app.open({user});
  await app.navigate('EventDetail', {eventId: event.id});

  await expect(page.getByText('From the organizer')).toBeVisible();
  await expect(page.getByText(text).first()).toBeVisible();
});
