import {fireEvent, screen} from '@testing-library/react-native';
import {findButton, pressControl} from '../../support/controls';
import {renderScreen} from '../../support/renderScreen';

const BERLIN = {name: 'Berlin', country: 'DE', lat: 52.524, lng: 13.411};

async function searchCities(query) {
  fireEvent.changeText(await screen.findByLabelText('Search cities'), query);
}

test('a chosen city overrides the device position', async () => {
  renderScreen('CityPicker');

  await searchCities('sao paulo');
  await pressControl('São Paulo, Brazil');

  expect(await findButton(/Events near São Paulo/)).toBeOnTheScreen();
});

test('My location replaces the chosen city', async () => {
  renderScreen('CityPicker', {
    preferences: {
      location: {city: BERLIN, isCityChosen: true, devicePosition: null},
    },
  });

  await pressControl(/^My location/);

  expect(await findButton(/Events near Chicago/)).toBeOnTheScreen();
});

test('an unknown name shows the empty state', async () => {
  renderScreen('CityPicker');

  await searchCities('Qqqq');

  expect(screen.getByText('No city by that name')).toBeOnTheScreen();
});

test('blocked location links to the system settings', async () => {
  const {device} = renderScreen('CityPicker', {device: {location: 'blocked'}});

  await pressControl(/^My location/);
  await pressControl('Open settings');

  expect(device.settingsOpenCount).toBe(1);
});

test('a location timeout is explained', async () => {
  renderScreen('CityPicker', {device: {location: 'timeout'}});

  expect(
    await screen.findByText('Finding your location took too long.'),
  ).toBeOnTheScreen();
});
