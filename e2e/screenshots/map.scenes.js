const {defineScenes} = require('./harness/defineScenes');

const LOADED_STATES = ['loaded', 'dark', 'small'];
const CHICAGO = {
  name: 'Chicago',
  country: 'US',
  lat: 41.89,
  lng: -87.645,
  timeZone: 'America/Chicago',
};

function openMap({app}) {
  return app.openTab('Map');
}

async function pressMarker({app, page}, name) {
  await app.openTab('Map');
  await page
    .getByTestId('map')
    .getByRole('button', {name})
    .first()
    .dispatchEvent('click');
}

defineScenes('map', [
  {name: 'map', dataPath: /^\/events\/pins$/, open: openMap},
  {
    name: 'map-preview',
    states: LOADED_STATES,
    open: context => pressMarker(context, /^(?!\d+ events)/),
  },
  {
    name: 'map-venue-list',
    states: LOADED_STATES,
    open: context => pressMarker(context, /^[3-9] events at one venue/),
  },
  {
    name: 'map-location-denied',
    states: LOADED_STATES,
    device: {location: 'denied'},
    preferences: {location: {devicePosition: null, city: CHICAGO}},
    open: openMap,
  },
  {
    name: 'map-unavailable',
    states: LOADED_STATES,
    device: {isMapAvailable: false},
    open: openMap,
  },
]);
