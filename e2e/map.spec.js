const {expect, test} = require('./support/fixtures');

const KM_PER_DEGREE = 111.2;
const TITLE = 'Rooftop Jazz Night';

async function openMap(app, api, options) {
  await app.open({user: await api.createUser(), ...options});
  await app.page.getByRole('tab', {name: 'Map'}).click();
}

function getMarker(page, name) {
  return page.getByTestId('map').getByRole('button', {name, exact: true});
}

function getPreview(page) {
  return page.getByRole('region', {name: 'Event preview'});
}

test('an approved event is on the map of a participant within 25 km', async ({
  api,
  app,
  page,
  position,
}) => {
  const event = await api.submitEvent(await api.createOrganizer(), {
    lat: position.lat + 20 / KM_PER_DEGREE,
  });
  await api.approveEvent(event);
  await openMap(app, api);

  await page.getByRole('button', {name: 'Zoom out'}).click();

  await expect(getMarker(page, TITLE)).toBeVisible();
});

test('an event in review is not on the map', async ({api, app, page}) => {
  await api.submitEvent(await api.createOrganizer());

  await openMap(app, api);

  await expect(page.getByText('No events here.')).toBeVisible();
});

test('the pin of a running event shows "Live now"', async ({
  api,
  app,
  page,
}) => {
  const event = await api.publishEvent(await api.createOrganizer());
  await api.advanceEvent(event, 25);

  await openMap(app, api);

  await expect(getMarker(page, `${TITLE}, Live now`)).toContainText('Live now');
});

test('a pin opens a preview that leads to Event detail', async ({
  api,
  app,
  page,
}) => {
  const event = await api.publishEvent(await api.createOrganizer());
  await openMap(app, api);

  await getMarker(page, TITLE).click();
  await getPreview(page).getByText(TITLE).click();

  await expect(page.getByText(event.description)).toBeVisible();
});

test('a cluster zooms in to its pins', async ({api, app, page, position}) => {
  const organizer = await api.createOrganizer();
  await api.publishEvent(organizer);
  await api.publishEvent(organizer, {
    title: 'Night Market',
    lat: position.lat + 0.002,
  });
  await openMap(app, api);

  await getMarker(page, '2 events').click();

  await expect(getMarker(page, TITLE)).toBeVisible();
  await expect(getMarker(page, 'Night Market')).toBeVisible();
});

test('three events at one venue open as a list', async ({api, app, page}) => {
  const organizer = await api.createOrganizer();
  const titles = ['Early Set', 'Main Set', 'Late Set'];
  for (const title of titles) {
    await api.publishEvent(organizer, {title});
  }
  await openMap(app, api);

  await getMarker(page, '3 events at one venue').click();

  for (const title of titles) {
    await expect(getPreview(page).getByText(title)).toBeVisible();
  }
});

test('recenter returns to the position after a drag', async ({
  api,
  app,
  page,
  position,
}) => {
  await api.publishEvent(await api.createOrganizer(), {
    lng: position.lng + 0.02,
  });
  await openMap(app, api);
  await getMarker(page, TITLE).waitFor();

  await app.drag(page.getByTestId('map'), {x: 180});
  await expect(getMarker(page, TITLE)).toBeHidden();
  await page.getByRole('button', {name: 'Recenter map'}).click();

  await expect(getMarker(page, TITLE)).toBeVisible();
});

test('with location denied, the map centers on the chosen city and prompts', async ({
  api,
  app,
  page,
}) => {
  await api.publishEvent(await api.createOrganizer(), {
    lat: 64.135,
    lng: -21.895,
  });
  await openMap(app, api, {device: {location: 'denied'}});

  await page.getByRole('button', {name: 'Choose a city', exact: true}).click();
  await page.getByRole('searchbox').fill('reykjavik');
  await page.getByRole('button', {name: /Reykjavík/}).click();

  await expect(page.getByTestId('map').getByRole('button')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Allow'})).toBeVisible();
});
