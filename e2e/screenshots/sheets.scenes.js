const {defineScenes} = require('./harness/defineScenes');

const ORGANIZER = {account: 'organizer', preferences: {isOrganizerMode: true}};

/** Returns a scene that opens a screen, then presses `buttons` in order. */
function buildSheetScene({openScreen, buttons, ...scene}) {
  return {
    ...scene,
    async open(context) {
      await openScreen?.(context);
      for (const name of buttons) {
        await context.page.getByRole('button', {name}).last().click();
      }
    },
  };
}

async function findJoinedEvent({user}) {
  const {items} = await user.get('/me/participations');
  const event = items.find(
    item => item.isJoined && item.status === 'published',
  );
  return {event};
}

function findManagedEvent(group) {
  return async ({user}) => {
    const {items} = await user.get('/me/events?limit=100');
    return {event: items.find(item => item.group === group)};
  };
}

function openEventScreen(routeName) {
  return ({app, event}) => app.navigate(routeName, {eventId: event.id});
}

const JOINED_EVENT = {
  prepare: findJoinedEvent,
  openScreen: openEventScreen('EventDetail'),
};

const FOLLOWED_ORGANIZER = {
  prepare: async ({user}) => ({
    organizer: (await user.get('/me/follows')).items[0],
  }),
  openScreen: ({app, organizer}) =>
    app.navigate('OrganizerProfile', {organizerId: organizer.id}),
};

function buildManagedEventScene(routeName, group) {
  return {
    ...ORGANIZER,
    prepare: findManagedEvent(group),
    openScreen: openEventScreen(routeName),
  };
}

defineScenes(
  'sheets',
  [
    {name: 'date-filter', buttons: [/^When:/]},
    {name: 'event-menu', ...JOINED_EVENT, buttons: ['More options']},
    {name: 'leave', ...JOINED_EVENT, buttons: ['Leave']},
    {name: 'organizer-menu', ...FOLLOWED_ORGANIZER, buttons: ['More options']},
    {
      name: 'block',
      ...FOLLOWED_ORGANIZER,
      buttons: ['More options', 'Block organizer'],
    },
    {name: 'review-menu', ...FOLLOWED_ORGANIZER, buttons: [/^Options for/]},
    {
      name: 'photo-menu',
      openScreen: ({app}) => app.openTab('Profile'),
      buttons: ['Add photo'],
    },
    {
      name: 'discard-changes',
      openScreen: async ({app, page}) => {
        await app.navigate('EditProfile');
        await page.getByRole('textbox', {name: 'Name'}).fill('Maya');
      },
      buttons: ['Back'],
    },
    {
      name: 'manage-menu',
      ...buildManagedEventScene('EventManage', 'published'),
      buttons: ['More actions'],
    },
    {
      name: 'withdraw',
      ...buildManagedEventScene('EventManage', 'submitted'),
      buttons: [/^Withdraw/],
    },
    {
      name: 'add-photo',
      ...buildManagedEventScene('EventEditor', 'draft'),
      buttons: ['Add a photo'],
    },
    {
      name: 'delete-draft',
      ...buildManagedEventScene('EventEditor', 'draft'),
      buttons: ['Delete draft'],
    },
  ].map(buildSheetScene),
);
