const {defineScenes} = require('./harness/defineScenes');

async function skipSteps(page, count) {
  for (let index = 0; index < count; index += 1) {
    await page.getByRole('button', {name: 'Skip'}).click();
  }
}

defineScenes('firstRun', [
  {name: 'sign-in', account: null},
  {
    name: 'sign-in-failed',
    account: null,
    states: ['loaded', 'small'],
    open: async ({page}) => {
      await page.route('**/auth/google', route => route.abort());
      await page.getByRole('button', {name: 'Continue with Google'}).click();
      await page.getByRole('button', {name: /Participant/}).click();
      await page.getByRole('button', {name: 'Retry'}).waitFor();
    },
  },
  ...['location', 'categories', 'notifications'].map((stepName, index) => ({
    name: `onboarding-${stepName}`,
    preferences: {needsOnboarding: true},
    open: ({page}) => skipSteps(page, index),
  })),
  {name: 'city-picker', open: ({app}) => app.navigate('CityPicker')},
  {
    name: 'city-picker-blocked',
    states: ['loaded'],
    device: {location: 'blocked'},
    open: async ({app, page}) => {
      await app.navigate('CityPicker');
      await page.getByRole('button', {name: /^My location/}).click();
    },
  },
]);
