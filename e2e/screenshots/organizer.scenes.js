const {defineScenes} = require('./harness/defineScenes');

const ORGANIZER = {account: 'organizer', preferences: {isOrganizerMode: true}};
const THEME_STATES = ['loaded', 'dark', 'small'];
const MANAGED_EVENT_PATH = /^\/me\/events\/[^/]+$/;

/** Returns a scene's `prepare`, which picks the group's most joined event. */
function findEventIn(group) {
  return async ({user}) => {
    const {items} = await user.get('/me/events?limit=100');
    const [event] = items
      .filter(item => item.group === group)
      .sort((first, second) => second.joinCount - first.joinCount);
    return {event};
  };
}

/** Returns a scene that opens `routeName` for an event and presses buttons. */
function buildEventScene({
  name,
  routeName,
  group = 'published',
  buttons = [],
  ...scene
}) {
  return {
    ...ORGANIZER,
    name,
    states: scene.dataPath
      ? [...THEME_STATES, 'loading', 'error', 'offline']
      : THEME_STATES,
    prepare: findEventIn(group),
    open: async ({app, page, event}) => {
      await app.navigate(routeName, {eventId: event.id});
      for (const label of buttons) {
        await page.getByRole('button', {name: label}).click();
      }
    },
    ...scene,
  };
}

defineScenes('organizer', [
  {
    ...ORGANIZER,
    name: 'dashboard',
    dataPath: /\/dashboard$/,
    states: [...THEME_STATES, 'loading', 'error', 'offline'],
  },
  {
    ...ORGANIZER,
    name: 'dashboard-first-event',
    prepare: async ({api}) => ({user: await api.createOrganizer()}),
  },
  {
    ...ORGANIZER,
    name: 'events',
    dataPath: /^\/me\/events$/,
    open: ({app}) => app.openTab('OrganizerEvents'),
  },
  buildEventScene({
    name: 'manage',
    routeName: 'EventManage',
    dataPath: MANAGED_EVENT_PATH,
  }),
  buildEventScene({
    name: 'manage-rejected',
    routeName: 'EventManage',
    group: 'rejected',
  }),
  buildEventScene({
    name: 'manage-in-review',
    routeName: 'EventManage',
    group: 'submitted',
  }),
  buildEventScene({
    name: 'announcement',
    routeName: 'EventManage',
    buttons: ['Announce'],
  }),
  buildEventScene({
    name: 'cancellation',
    routeName: 'EventManage',
    buttons: ['Cancel event'],
  }),
  buildEventScene({
    name: 'editor',
    routeName: 'EventEditor',
    dataPath: MANAGED_EVENT_PATH,
  }),
  buildEventScene({
    name: 'editor-pin',
    routeName: 'EventEditor',
    buttons: ['Move pin'],
  }),
  buildEventScene({
    name: 'editor-posters',
    routeName: 'EventEditor',
    buttons: ['Add a poster'],
  }),
  buildEventScene({
    name: 'editor-preview',
    routeName: 'EventEditor',
    buttons: ['Preview as a participant'],
  }),
  {
    ...ORGANIZER,
    name: 'editor-errors',
    open: async ({app, page}) => {
      await app.navigate('EventEditor');
      await page.getByRole('button', {name: 'Submit'}).click();
    },
  },
  buildEventScene({
    name: 'editor-category',
    routeName: 'EventEditor',
    buttons: ['Category'],
  }),
  {
    ...ORGANIZER,
    name: 'editor-conflict',
    prepare: async ({api}) => {
      const user = await api.createOrganizer();
      return {user, event: await api.createDraft(user)};
    },
    open: async ({app, page, user, event: {id, version}}) => {
      await app.navigate('EventEditor', {eventId: id});
      await page.getByRole('textbox', {name: 'Venue'}).fill('The Cellar');
      await user.patch(`/events/${id}`, {version, capacity: 40});
      await page.getByRole('button', {name: 'Save draft'}).click();
    },
  },
]);
