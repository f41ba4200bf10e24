import {screen} from '@testing-library/react-native';
import {RootNavigator} from '../../../src/navigation/RootNavigator';
import {pressControl} from '../../support/controls';
import {buildUser} from '../../support/fixtures';
import {waitForRoute} from '../../support/renderScreen';
import {renderWithProviders} from '../../support/renderWithProviders';

function renderOnboarding({location = 'prompt', ...options} = {}) {
  return renderWithProviders(<RootNavigator />, {
    user: buildUser({categories: []}),
    preferences: {needsOnboarding: true},
    device: {location},
    ...options,
  });
}

async function skipSteps(count) {
  for (let index = 0; index < count; index += 1) {
    await pressControl('Skip');
  }
}

test('skipping every step opens Discover', async () => {
  renderOnboarding();

  await skipSteps(3);

  await waitForRoute('Discover');
});

test('granting location moves on to the categories', async () => {
  renderOnboarding();

  await pressControl('Use my location');

  expect(await screen.findByText('What are you into?')).toBeOnTheScreen();
});

test('denying location opens the city picker', async () => {
  renderOnboarding({location: 'denied'});

  await pressControl('Use my location');

  await waitForRoute('CityPicker');
});

test('saves the picked categories', async () => {
  const {server} = renderOnboarding();
  await skipSteps(1);

  await pressControl('Music', 'checkbox');
  await pressControl('Outdoors', 'checkbox');
  await pressControl('Continue with 2');

  expect(server.getRequests('updateCurrentUser')[0].body).toEqual({
    categories: ['music', 'outdoors'],
  });
});

test('refuses a sixth category', async () => {
  const categories = ['music', 'food', 'arts', 'sports', 'stage'];
  renderOnboarding({user: buildUser({categories})});
  await skipSteps(1);

  await pressControl('Family', 'checkbox');

  expect(screen.getByRole('checkbox', {name: 'Family'})).not.toBeChecked();
});

test('the last step requests notification permission', async () => {
  const {platform} = renderOnboarding();
  const requestPermission = jest.spyOn(platform.push, 'requestPermission');
  await skipSteps(2);

  await pressControl('Turn on notifications');

  expect(requestPermission).toHaveBeenCalledTimes(1);
});
