const ICAL = require('ical.js');

const {expect, getTimeFromNow, test} = require('./support/fixtures');

async function fetchCalendarEntry(api, event) {
  const text = await api.guest.get(`/events/${event.id}/calendar.ics`);
  return ICAL.Component.fromString(text).getFirstSubcomponent('vevent');
}

test('a shared link shows the event and leads to its organizer', async ({
  api,
  page,
}) => {
  const organizer = await api.createOrganizer({displayName: 'Zoë & <Co>'});
  const event = await api.publishEvent(organizer, {title: 'Café Öl night'});

  await page.goto(`${api.url}/e/${event.id}`);
  await expect(page.getByRole('heading', {name: event.title})).toBeVisible();
  await page.getByRole('link', {name: 'Zoë & <Co>'}).click();

  await expect(page.getByRole('link', {name: event.title})).toBeVisible();
});

test('ical.js reads the title and instants from the calendar file', async ({
  api,
}) => {
  const event = await api.publishEvent(await api.createOrganizer(), {
    title:
      'Zoë, Jo; and Kim \\ friends play Ölmühle classics until the small hours',
    timeZone: 'Europe/Berlin',
  });

  const entry = new ICAL.Event(await fetchCalendarEntry(api, event));

  expect(entry.summary).toBe(event.title);
  expect(entry.startDate.toJSDate()).toEqual(new Date(event.startAt));
  expect(entry.endDate.toJSDate()).toEqual(new Date(event.endAt));
});

test('a moved event keeps its calendar UID with a higher SEQUENCE', async ({
  api,
}) => {
  const organizer = await api.createOrganizer();
  const event = await api.publishEvent(organizer);
  const firstEntry = new ICAL.Event(await fetchCalendarEntry(api, event));

  const movedEvent = await organizer.patch(`/events/${event.id}`, {
    version: event.version,
    startAt: getTimeFromNow(25),
  });
  await api.approveEvent(movedEvent);
  const secondEntry = new ICAL.Event(await fetchCalendarEntry(api, event));

  expect(secondEntry.uid).toBe(firstEntry.uid);
  expect(secondEntry.sequence).toBeGreaterThan(firstEntry.sequence);
  expect(secondEntry.startDate.toJSDate()).toEqual(
    new Date(movedEvent.startAt),
  );
});
