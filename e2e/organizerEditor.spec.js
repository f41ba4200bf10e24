const {test, expect, getTimeFromNow} = require('./support/fixtures');
const {getButton} = require('./support/locators');

const PHOTO_PATH = 'server/hereabouts/media/poster_images/food-1.jpg';
const ORGANIZER_MODE = {isOrganizerMode: true};

async function fillEvent(page, {title, startInHours}) {
  await page.getByRole('textbox', {name: 'Title'}).fill(title);
  await getButton(page, /^Category/).click();
  await page.getByRole('radio', {name: 'Stage'}).click();
  await getButton(page, /^Starts/).click();
  await page
    .getByLabel('Date and time')
    .fill(`${getTimeFromNow(startInHours).slice(0, 10)}T12:00`);
  await getButton(page, 'Done').click();
  await page.getByRole('textbox', {name: 'Venue'}).fill('The Blue Room');
  await getButton(page, 'Drop a pin on the map').click();
  await page.getByTestId('map').click({position: {x: 120, y: 200}});
  await getButton(page, 'Use this spot').click();
}

async function openNewEvent({api, app}) {
  const organizer = await api.createOrganizer();
  await app.open({user: organizer, preferences: ORGANIZER_MODE});
  await getButton(app.page, 'Create an event').click();
  return organizer;
}

async function listOwnEvents(organizer) {
  return (await organizer.get('/me/events')).items;
}

test('a saved draft is listed for its organizer and hidden from others', async ({
  api,
  app,
  page,
  position,
}) => {
  const organizer = await openNewEvent({api, app});

  await fillEvent(page, {title: 'Open mic Tuesday', startInHours: 72});
  await getButton(page, 'Save draft').click();
  await page.getByRole('tab', {name: 'Events'}).click();

  await expect(page.getByRole('heading', {name: 'Drafts'})).toBeVisible();
  await expect(page.getByRole('button', {name: /^Open mic/})).toBeVisible();
  const [draft] = await listOwnEvents(organizer);
  const user = await api.createUser();
  await expect(user.get(`/events/${draft.id}`)).rejects.toThrow('404');
  const feed = await user.get(
    `/events?lat=${position.lat}&lng=${position.lng}`,
  );
  expect(feed.items).toEqual([]);
});

test('a start in the past blocks submission with a message', async ({
  api,
  app,
  page,
}) => {
  const organizer = await openNewEvent({api, app});

  await fillEvent(page, {title: 'Open mic Tuesday', startInHours: -72});
  await getButton(page, 'Submit').click();

  await expect(page.getByText('The start is in the past.')).toBeInViewport();
  expect(await listOwnEvents(organizer)).toMatchObject([{status: 'draft'}]);
});

test('an event with a photo and a poster is submitted and published', async ({
  api,
  app,
  page,
}) => {
  const organizer = await openNewEvent({api, app});

  await getButton(page, 'Add a photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(
    page.getByRole('button', {name: 'Image 1, cover'}),
  ).toBeVisible();
  await getButton(page, 'Add a poster').click();
  await getButton(page, 'Music poster 2').click();
  await getButton(page, 'Image 2').click();
  await getButton(page, 'Make it the cover').click();
  await fillEvent(page, {title: 'Open mic Tuesday', startInHours: 72});
  await getButton(page, 'Submit').click();
  await expect(page.getByLabel('Status: In review')).toBeVisible();
  const [event] = await listOwnEvents(organizer);
  await api.approveEvent(event);

  const published = await api.guest.get(`/events/${event.id}`);
  expect(published.images).toHaveLength(2);
  expect(published.coverUrl).toContain('music-2');
});

test('a draft typed offline survives a restart and syncs once', async ({
  api,
  app,
  page,
}) => {
  const organizer = await openNewEvent({api, app});

  await app.setServerReachable(false);
  await page.getByRole('textbox', {name: 'Title'}).fill('Typed on the train');
  await expect(page.getByText('Saved', {exact: true})).toBeVisible();
  await app.restart();
  await page.getByRole('tab', {name: 'Events'}).click();
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await app.setServerReachable(true);
  await app.restart();
  await page.getByRole('tab', {name: 'Events'}).click();

  await expect(page.getByRole('heading', {name: 'Drafts'})).toBeVisible();
  expect(await listOwnEvents(organizer)).toMatchObject([
    {title: 'Typed on the train'},
  ]);
});

test('an edit on another device asks which version to keep', async ({
  api,
  app,
  page,
}) => {
  const organizer = await api.createOrganizer();
  const {id, version} = await api.createDraft(organizer);
  await app.open({user: organizer, preferences: ORGANIZER_MODE});
  await app.navigate('EventEditor', {eventId: id});

  await page.getByRole('textbox', {name: 'Title'}).fill('From this phone');
  await organizer.patch(`/events/${id}`, {version, title: 'From the tablet'});
  await getButton(page, 'Save draft').click();
  await expect(page.getByText('From the tablet')).toBeVisible();
  await getButton(page, 'Keep this phone’s').click();
  await getButton(page, 'Save draft').click();

  await expect(page.getByText('Draft saved.')).toBeVisible();
  expect(await listOwnEvents(organizer)).toMatchObject([
    {title: 'From this phone'},
  ]);
});

test('renaming a published event warns and returns it to review', async ({
  api,
  app,
  page,
}) => {
  const organizer = await api.createOrganizer();
  const event = await api.publishEvent(organizer);
  await app.open({user: organizer, preferences: ORGANIZER_MODE});

  await getButton(page, /^Rooftop Jazz Night/).click();
  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Cellar Jazz Night');
  await getButton(page, 'Save changes').click();
  await getButton(page, 'Save and submit').click();

  await expect(page.getByText('Changes in review')).toBeVisible();
  expect((await api.guest.get(`/events/${event.id}`)).title).toBe(event.title);
});
