const {defineScenes} = require('./harness/defineScenes');

const ORGANIZER = {account: 'organizer', preferences: {isOrganizerMode: true}};
const DATA_STATES = ['loaded', 'dark', 'small', 'loading', 'error', 'offline'];
const DRAW_PATH = /^\/draws\/[^/]+$/;

/** Returns a scene's `prepare`, which picks a draw that the seeded participant entered. */
function findDraw(predicate) {
  return async ({api}) => {
    const participant = await api.signIn('participant');
    const {items} = await participant.get('/me/entries');
    return {draw: items.find(predicate)};
  };
}

function findDrawByPrize(prize) {
  return findDraw(draw => draw.prize === prize);
}

/** Returns a scene's `prepare`, which pairs an open draw with a new user. */
function createEntrant(coins) {
  return async ({api}) => {
    const organizer = await api.createOrganizer();
    const event = await api.publishEvent(organizer);
    const {items: posters} = await api.guest.get('/posters');
    const prizeImage = posters[0].url;
    const draw = await api.createDraw(organizer, event, {prizeImage});
    return {draw, user: await api.createUser({coins})};
  };
}

function openDrawScreen(routeName) {
  return ({app, draw}) => app.navigate(routeName, {drawId: draw.id});
}

async function openDrawSetup({app, event}) {
  await app.navigate('DrawSetup', {eventId: event.id});
}

async function createOrganizerEvent({api}) {
  const user = await api.createOrganizer();
  return {user, event: await api.createDraft(user)};
}

defineScenes('rewards', [
  {
    name: 'challenges',
    dataPath: /^\/challenges$/,
    states: DATA_STATES,
    open: ({app}) => app.openTab('Rewards'),
  },
  {
    name: 'earn-coins',
    open: ({app}) => app.navigate('EarnCoins'),
  },
  {
    name: 'guest',
    account: null,
    preferences: {isGuest: true},
    open: ({app}) => app.openTab('Rewards'),
  },
  {
    name: 'my-entries',
    dataPath: /^\/me\/entries$/,
    open: ({app}) => app.openTab('Rewards', {segment: 'entries'}),
  },
  {
    name: 'coin-history',
    dataPath: /^\/me\/coin-transactions$/,
    open: ({app}) => app.navigate('CoinHistory'),
  },
  {
    name: 'event-draw',
    prepare: findDrawByPrize('Two season passes'),
    open: async ({app, page, draw}) => {
      await app.navigate('EventDetail', {eventId: draw.eventId});
      await page
        .getByRole('button', {name: 'Enter draw'})
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'enter-draw',
    dataPath: DRAW_PATH,
    states: DATA_STATES,
    prepare: findDrawByPrize('Two season passes'),
    open: openDrawScreen('EnterDraw'),
  },
  {
    name: 'enter-draw-rules',
    prepare: createEntrant(50),
    open: async scene => {
      await openDrawScreen('EnterDraw')(scene);
      await scene.page.getByRole('button', {name: /^Enter for/}).click();
    },
  },
  {
    name: 'enter-draw-short-balance',
    prepare: createEntrant(5),
    open: openDrawScreen('EnterDraw'),
  },
  {
    name: 'enter-draw-confirmation',
    prepare: createEntrant(50),
    open: async scene => {
      await openDrawScreen('EnterDraw')(scene);
      await scene.page.getByRole('checkbox').click();
      await scene.page.getByRole('button', {name: /^Enter for/}).click();
      await scene.page.getByText('You’re in!').waitFor();
    },
  },
  {
    name: 'prize-code',
    prepare: findDraw(draw => draw.viewer.isWinner),
    open: openDrawScreen('PrizeCode'),
  },
  {
    name: 'check-draw',
    prepare: findDraw(draw => draw.seed && !draw.viewer.isWinner),
    open: openDrawScreen('CheckDraw'),
  },
  {
    name: 'check-draw-calculation',
    prepare: findDraw(draw => draw.seed),
    open: async scene => {
      await openDrawScreen('CheckDraw')(scene);
      await scene.page.getByRole('button', {name: 'The calculation'}).click();
      await scene.page.getByText(/^HMAC/).scrollIntoViewIfNeeded();
    },
  },
  {
    ...ORGANIZER,
    name: 'draw-setup',
    prepare: createOrganizerEvent,
    open: openDrawSetup,
  },
  {
    ...ORGANIZER,
    name: 'draw-manage-editable',
    prepare: async scene => {
      const {user, event} = await createOrganizerEvent(scene);
      return {user, draw: await scene.api.createDraw(user, event)};
    },
    open: openDrawScreen('DrawManage'),
  },
  {
    ...ORGANIZER,
    name: 'draw-manage-winner',
    prepare: findDrawByPrize('A signed live album on vinyl'),
    open: openDrawScreen('DrawManage'),
  },
]);
