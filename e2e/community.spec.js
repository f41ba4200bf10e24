const {test, expect} = require('./support/fixtures');
const {getButton} = require('./support/locators');

const ORGANIZER_NAME = 'Riverside Collective';
const HOURS_UNTIL_ENDED = 30;

async function createEndedEvent(api, participant) {
  const organizer = await api.createOrganizer({displayName: ORGANIZER_NAME});
  const event = await api.publishEvent(organizer);
  await participant.post(`/events/${event.id}/join`);
  await api.advanceEvent(event, HOURS_UNTIL_ENDED);
  return {organizer, event};
}

test('Write review is unavailable to someone who joined none of the organizer’s events', async ({
  api,
  app,
  page,
}) => {
  const {organizer} = await createEndedEvent(api, await api.createUser());
  await app.open({user: await api.createUser()});

  const ownReviews = page.waitForResponse(/own-reviews/);
  await app.navigate('OrganizerProfile', {organizerId: organizer.id});
  await ownReviews;

  await expect(page.getByText(/Only people who went/)).toBeVisible();
  await expect(getButton(page, 'Write review')).toHaveCount(0);
});

test('someone who attended writes, edits and deletes a review', async ({
  api,
  app,
  page,
}) => {
  const user = await api.createUser();
  const {organizer} = await createEndedEvent(api, user);
  await app.open({user});
  await app.navigate('OrganizerProfile', {organizerId: organizer.id});

  await getButton(page, 'Write review').click();
  await page.getByRole('radio', {name: '4 stars'}).click();
  await page.getByLabel('Your review (optional)').fill('Très bien <3');
  await getButton(page, 'Post review').click();
  await expect(page.getByLabel('Rating: 4.0')).toBeVisible();
  await expect(page.getByText('Très bien <3')).toBeVisible();
  await expect(getButton(page, 'Write review')).toHaveCount(0);

  await getButton(page, 'Options for your review').click();
  await getButton(page, 'Edit review').click();
  await page.getByRole('radio', {name: '5 stars'}).click();
  await getButton(page, 'Save changes').click();
  await expect(page.getByLabel('Rating: 5.0')).toBeVisible();

  await getButton(page, 'Options for your review').click();
  await getButton(page, 'Delete review').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No reviews yet')).toBeVisible();
});

test('a followed organizer appears in Following until blocked', async ({
  api,
  app,
  page,
}) => {
  const organizer = await api.createOrganizer({displayName: ORGANIZER_NAME});
  await app.open({user: await api.createUser()});
  await app.navigate('OrganizerProfile', {organizerId: organizer.id});

  await getButton(page, `Follow ${ORGANIZER_NAME}`).click();
  await expect(page.getByLabel('Follower: 1')).toBeVisible();
  await getButton(page, 'Back').click();
  await app.openTab('Favorites', {segment: 'following'});
  await getButton(page, `${ORGANIZER_NAME}, No reviews yet`).click();

  await getButton(page, 'More options').click();
  await getButton(page, 'Block organizer').click();
  await getButton(page, 'Block').click();
  await expect(getButton(page, 'Unblock')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByText('Not following anyone yet')).toBeVisible();

  await app.navigate('BlockedUsers');
  await getButton(page, `Unblock ${ORGANIZER_NAME}`).click();
  await expect(page.getByText('No one is blocked')).toBeVisible();
});
