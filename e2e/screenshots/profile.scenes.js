const {choosePhoto} = require('../support/choosePhoto');
const {defineScenes} = require('./harness/defineScenes');

const LOADED_ONLY = ['loaded'];

function pressButton(page, name) {
  return page.getByRole('button', {name}).click();
}

function openProfile({app}) {
  return app.openTab('Profile');
}

async function openPhotoEditor({app, page}) {
  await app.openTab('Profile');
  await pressButton(page, /(Add|Change) photo/);
  await choosePhoto(page);
  await page.getByRole('radio', {name: 'Warm'}).click();
}

function defineSheetScene(name, buttonName) {
  return {
    name,
    states: LOADED_ONLY,
    open: async ({app, page}) => {
      await app.openTab('Profile');
      await pressButton(page, buttonName);
    },
  };
}

defineScenes('profile', [
  {
    name: 'profile',
    dataPath: /^\/me$/,
    states: ['loaded', 'dark', 'small', 'offline'],
    open: openProfile,
  },
  {
    name: 'organizer',
    account: 'organizer',
    preferences: {isOrganizerMode: true},
    states: LOADED_ONLY,
    open: openProfile,
  },
  {
    name: 'moderator',
    account: 'moderator',
    states: LOADED_ONLY,
    open: openProfile,
  },
  {
    name: 'guest',
    account: null,
    preferences: {isGuest: true},
    open: openProfile,
  },
  defineSheetScene('become-organizer', /Switch to organizer mode/),
  defineSheetScene('appearance', /Appearance/),
  defineSheetScene('sign-out', 'Sign out'),
  {name: 'edit', open: ({app}) => app.navigate('EditProfile')},
  {
    name: 'edit-links',
    account: 'organizer',
    states: LOADED_ONLY,
    open: async ({app, page}) => {
      await app.navigate('EditProfile');
      await page.getByLabel('YouTube').fill('http://example.com');
      await pressButton(page, /^Save$/);
    },
  },
  {name: 'photo-editor', states: ['loaded', 'small'], open: openPhotoEditor},
  {
    name: 'photo-upload-failed',
    states: ['loaded', 'small'],
    open: async ({app, page}) => {
      await openPhotoEditor({app, page});
      await page.route('**/media', route => route.abort());
      await pressButton(page, /^Save$/);
    },
  },
  {
    name: 'notifications',
    open: ({app}) => app.navigate('NotificationSettings'),
  },
  {name: 'privacy', open: ({app}) => app.navigate('Privacy')},
  {
    name: 'delete',
    account: 'organizer',
    open: ({app}) => app.navigate('DeleteAccount'),
  },
  {
    name: 'help',
    open: async ({app, page}) => {
      await app.navigate('Help');
      await pressButton(page, 'How do I earn coins?');
    },
  },
]);
