const {test, expect} = require('./support/fixtures');

const NAMES = ['Maya Okafor', 'Zoë Lindqvist', 'Kim, "Jo"'];
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** Publishes an event that three users join, and opens Event manage. */
async function openEventManage({api, app}, {waitingCount = 0} = {}) {
  const organizer = await api.createOrganizer();
  const event = await api.publishEvent(organizer, {capacity: NAMES.length});
  const users = [];
  for (const displayName of NAMES) {
    const user = await api.createUser({displayName});
    await user.post(`/events/${event.id}/join`);
    users.push(user);
  }
  for (let index = 0; index < waitingCount; index++) {
    await (await api.createUser()).post(`/events/${event.id}/waitlist`);
  }
  await app.open({user: organizer, preferences: {isOrganizerMode: true}});
  await app.page.getByRole('button', {name: /^Rooftop Jazz Night/}).click();
  return {organizer, event, users};
}

test('Export CSV shares a header and a row for each of three participants', async ({
  api,
  app,
  page,
}) => {
  await openEventManage({api, app});

  await page.getByRole('button', {name: 'Export CSV'}).click();

  await expect.poll(async () => (await app.getDevice()).shares).toHaveLength(1);
  const [file] = (await app.getDevice()).shares;
  expect(file.mimeType).toBe('text/csv');
  expect(file.text.split('\r\n')).toEqual([
    '\uFEFFdisplayName,joinedAt,status',
    expect.stringMatching(/^Maya Okafor,.+,joined$/),
    expect.stringMatching(/^Zoë Lindqvist,.+,joined$/),
    expect.stringMatching(/^"Kim, ""Jo""",.+,joined$/),
    '',
  ]);
});

test('check-in finds a participant by name, counts them and can be undone', async ({
  api,
  app,
  page,
}) => {
  await openEventManage({api, app}, {waitingCount: 2});

  await page.getByRole('searchbox', {name: 'Search by name'}).fill('zoe');
  await expect(page.getByText('Maya Okafor')).toBeHidden();
  await page.getByRole('button', {name: 'Check in Zoë Lindqvist'}).click();
  await expect(
    page.getByText('1 checked in · 2 on the waitlist'),
  ).toBeVisible();
  await page.getByRole('button', {name: /Undo for Zoë/}).click();

  await expect(page.getByText('0 checked in')).toBeVisible();
});

test('an announcement appears for a participant on Event detail', async ({
  api,
  app,
  page,
  otherApp,
}) => {
  const {event, users} = await openEventManage({api, app});

  await page.getByRole('button', {name: 'Announce'}).click();
  await page.getByRole('textbox', {name: 'Message'}).fill('Use the side door.');
  await page.getByRole('button', {name: 'Send'}).click();
  await expect(page.getByText('Sent to 3 people.')).toBeVisible();

  const notices = await users[0].get('/me/notifications');
  expect(notices.items).toMatchObject([{type: 'announcement'}]);
  await otherApp.open({user: users[0]});
  await otherApp.navigate('EventDetail', {eventId: event.id});
  await expect(
    otherApp.page.getByText('Use the side door.').first(),
  ).toBeVisible();
});

test('Duplicate opens a copy a week later at the same wall-clock time', async ({
  api,
  app,
  page,
}) => {
  const {organizer, event} = await openEventManage({api, app});

  await page.getByRole('button', {name: 'Duplicate'}).click();
  await expect(page.getByRole('textbox', {name: 'Title'})).toHaveValue(
    event.title,
  );
  await page.getByRole('button', {name: 'Submit', exact: true}).click();

  await expect(page.getByLabel('Status: In review')).toBeVisible();
  const [copy] = (await organizer.get('/me/events')).items;
  const parseWallClock = time => Date.parse(`${time.slice(0, 16)}Z`);
  expect(parseWallClock(copy.startAt) - parseWallClock(event.startAt)).toBe(
    WEEK_MS,
  );
  expect(copy.joinCount).toBe(0);
});

test('cancelling asks first and then notifies the participants', async ({
  api,
  app,
  page,
}) => {
  const {users} = await openEventManage({api, app});

  await page.getByRole('button', {name: 'Cancel event'}).click();
  await expect(
    page.getByText('We’ll tell the 3 people who joined.'),
  ).toBeVisible();
  await page.getByRole('button', {name: 'Yes, cancel it'}).click();

  await expect(page.getByLabel('Status: Cancelled')).toBeVisible();
  const notices = await users[0].get('/me/notifications');
  expect(notices.items).toMatchObject([
    {title: 'Cancelled: Rooftop Jazz Night'},
  ]);
});
