const {defineScenes} = require('./harness/defineScenes');

const FORM_STATES = ['loaded', 'dark', 'small'];

async function findOrganizer({api}) {
  return {organizerId: (await api.signIn('organizer')).id};
}

async function findReviewableEvent({user}) {
  const {items} = await user.get('/me/participations?limit=100');
  return {organizerId: items.find(event => event.canReview).organizer.id};
}

function openProfile({app, organizerId}) {
  return app.navigate('OrganizerProfile', {organizerId});
}

defineScenes('community', [
  {
    name: 'organizer-profile',
    dataPath: /^\/organizers\//,
    prepare: findOrganizer,
    open: openProfile,
  },
  {
    name: 'organizer-reviews',
    prepare: findOrganizer,
    async open(context) {
      await openProfile(context);
      await context.page
        .getByRole('button', {name: 'See all reviews'})
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'reviews',
    dataPath: /\/reviews$/,
    prepare: findOrganizer,
    open: ({app, organizerId}) => app.navigate('Reviews', {organizerId}),
  },
  {
    name: 'write-review',
    states: FORM_STATES,
    prepare: findReviewableEvent,
    async open({app, page, organizerId}) {
      await app.navigate('WriteReview', {organizerId});
      await page.getByRole('radio', {name: '4 stars'}).click();
    },
  },
  {
    name: 'report',
    states: FORM_STATES,
    prepare: findOrganizer,
    async open(context) {
      const {page} = context;
      await openProfile(context);
      await page.getByRole('button', {name: 'More options'}).click();
      await page.getByRole('button', {name: 'Report profile'}).click();
      // click() would scroll the sheet's container while the sheet slides in.
      await page
        .getByRole('radio', {name: 'False or misleading'})
        .dispatchEvent('click');
    },
  },
  {
    name: 'following',
    dataPath: /^\/me\/follows$/,
    open: ({app}) => app.openTab('Favorites', {segment: 'following'}),
  },
  {
    name: 'blocked',
    dataPath: /^\/me\/blocks$/,
    async prepare({api}) {
      const user = await api.createUser();
      const blockedUser = await api.createUser({displayName: 'Sam Rivera'});
      await user.post(`/users/${blockedUser.id}/block`);
      return {user};
    },
    open: ({app}) => app.navigate('BlockedUsers'),
  },
  {
    name: 'notifications',
    dataPath: /^\/me\/notifications$/,
    open: ({app}) => app.navigate('Notifications'),
  },
]);
