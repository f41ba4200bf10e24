const {getTopCard} = require('../support/locators');
const {defineScenes} = require('./harness/defineScenes');

const FEED_PATH = /^\/events$/;
const DETAIL_PATH = /^\/events\/[0-9a-f-]{36}$/;
const APPEARANCE_STATES = ['loaded', 'dark', 'small'];

function pressButton(page, name) {
  return page.getByRole('button', {name}).first().click();
}

/** A scene of the event titled `title`, from the feed or the list at `path`. */
function defineDetailScene(name, title, options = {}) {
  const {path = '/events?radius=100&limit=100', afterOpen, ...scene} = options;
  return {
    name,
    states: ['loaded', 'small'],
    prepare: async ({user}) => ({
      event: (await user.get(path)).items.find(item =>
        item.title.startsWith(title),
      ),
    }),
    async open({app, page, event}) {
      await app.navigate('EventDetail', {eventId: event.id});
      await afterOpen?.(page);
    },
    ...scene,
  };
}

defineScenes('discover', [
  {name: 'cards', dataPath: FEED_PATH},
  {
    name: 'cards-dragging',
    states: ['loaded'],
    async open({page}) {
      await getTopCard(page).hover();
      await page.mouse.down();
      await page.mouse.move(310, 420, {steps: 8});
    },
  },
  {
    name: 'cards-widen-radius',
    states: APPEARANCE_STATES,
    preferences: {
      filters: {radiusKm: 1, date: 'week', categoryIds: ['outdoors']},
    },
  },
  {
    name: 'filters',
    states: APPEARANCE_STATES,
    preferences: {
      filters: {radiusKm: 25, date: 'week', categoryIds: ['food', 'music']},
    },
    open: ({page}) => pressButton(page, /^Filters/),
  },
  {name: 'list', dataPath: FEED_PATH, preferences: {isListView: true}},
  defineDetailScene('detail', 'Late set', {
    dataPath: DETAIL_PATH,
    states: [...APPEARANCE_STATES, 'loading', 'error', 'offline'],
  }),
  defineDetailScene('detail-scrolled', 'Jam session', {
    states: APPEARANCE_STATES,
    afterOpen: page =>
      page
        .getByRole('heading', {name: 'Where'})
        .evaluate(heading => heading.scrollIntoView({block: 'center'})),
  }),
  defineDetailScene('detail-gallery', 'Late set', {
    states: ['loaded'],
    afterOpen: page => pressButton(page, 'Photo 1 of 4'),
  }),
  defineDetailScene('detail-full', 'Solo piano'),
  defineDetailScene('detail-waitlisted', 'Long table supper'),
  defineDetailScene('detail-in-review', 'Voices', {path: '/me/favorites'}),
  defineDetailScene('detail-ended', 'A play in a day', {
    path: '/me/participations',
  }),
  defineDetailScene('detail-cancelled', 'Songwriters', {
    path: '/me/participations',
  }),
  {
    name: 'detail-not-found',
    states: ['loaded'],
    open: ({app}) =>
      app.navigate('EventDetail', {eventId: crypto.randomUUID()}),
  },
  {
    name: 'favorites-saved',
    dataPath: /^\/me\/favorites$/,
    open: ({app}) => app.openTab('Favorites'),
  },
  {
    name: 'favorites-going',
    dataPath: /^\/me\/participations$/,
    states: [...APPEARANCE_STATES, 'empty'],
    open: ({app}) => app.openTab('Favorites', {segment: 'going'}),
  },
  {
    name: 'favorites-guest',
    states: ['loaded'],
    account: null,
    preferences: {isGuest: true},
    open: ({app}) => app.openTab('Favorites'),
  },
  {
    name: 'search',
    states: APPEARANCE_STATES,
    preferences: {recentSearches: ['jazz', 'farmers market', 'Clay House']},
    open: ({app}) => app.navigate('Search'),
  },
  {
    name: 'search-results',
    dataPath: FEED_PATH,
    states: ['loaded', 'dark', 'small', 'empty', 'error'],
    async open({app, page}) {
      await app.navigate('Search');
      const response = page.waitForResponse(/q=mark/);
      await page.getByRole('searchbox').fill('mark');
      await response;
    },
  },
]);
