const {defineScenes} = require('./harness/defineScenes');

const DOCUMENT_NAMES = ['account-deletion', 'draw-rules', 'privacy', 'terms'];

function createPageScene(name, getPath) {
  return {
    name,
    account: null,
    open: async ({api, page}) => page.goto(api.url + (await getPath(api))),
  };
}

async function getSeededEvent(api) {
  const feed = await api.guest.get('/events?lat=41.89&lng=-87.645');
  return feed.items[0];
}

async function getCancelledEventPath(api) {
  const organizer = await api.createOrganizer();
  const event = await api.publishEvent(organizer);
  await organizer.post(`/events/${event.id}/cancel`, {});
  return `/e/${event.id}`;
}

defineScenes('web', [
  createPageScene('landing', () => '/'),
  createPageScene('event', async api => `/e/${(await getSeededEvent(api)).id}`),
  createPageScene('event-cancelled', getCancelledEventPath),
  createPageScene('event-not-found', () => '/e/missing'),
  createPageScene(
    'organizer',
    async api => `/o/${(await getSeededEvent(api)).organizer.id}`,
  ),
  ...DOCUMENT_NAMES.map(name => ({
    ...createPageScene(name, () => `/${name}`),
    states: ['loaded'],
  })),
]);
