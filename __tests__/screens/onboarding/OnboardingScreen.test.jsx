import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {RootNavigator} from '../../../src/navigation/RootNavigator';
import {buildUser} from '../../support/fixtures';
import {getCurrentRoute} from '../../support/renderScreen';
import {renderWithProviders} from '../../support/renderWithProviders';

function renderOnboarding({location = 'prompt', ...options} = {}) {
  return renderWithProviders(<RootNavigator />, {
    user: buildUser({categories: []}),
    preferences: {needsOnboarding: true},
    device: {location},
    ...options,
  });
}

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, {name}));
}

async function skipSteps(count) {
  for (let index = 0; index < count; index += 1) {
    await pressControl('button', 'Skip');
  }
}

test('skipping every step opens Discover', async () => {
  renderOnboarding();

  await skipSteps(3);

  await waitFor(() => expect(getCurrentRoute().name).toBe('Discover'));
});

test('granting location moves on to the categories', async () => {
  renderOnboarding();

  await pressControl('button', 'Use my location');

  expect(await screen.findByText('What are you into?')).toBeOnTheScreen();
});

test('denying location opens the city picker', async () => {
  renderOnboarding({location: 'denied'});

  await pressControl('button', 'Use my location');

  await waitFor(() => expect(getCurrentRoute().name).toBe('CityPicker'));
});

test('saves the picked categories', async () => {
  const {server} = renderOnboarding();
  await skipSteps(1);

  await pressControl('checkbox', 'Music');
  await pressControl('checkbox', 'Outdoors');
  await pressControl('button', 'Continue with 2');

  expect(server.getRequests('updateCurrentUser')[0].body).toEqual({
    categories: ['music', 'outdoors'],
  });
});

test('refuses a sixth category', async () => {
  const categories = ['music', 'food', 'arts', 'sports', 'stage'];
  renderOnboarding({user: buildUser({categories})});
  await skipSteps(1);

  await pressControl('checkbox', 'Family');

  expect(screen.getByRole('checkbox', {name: 'Family'})).not.toBeChecked();
});

test('the last step requests notification permission', async () => {
  const {platform} = renderOnboarding();
  const requestPermission = jest.spyOn(platform.push, 'requestPermission');
  await skipSteps(2);

  await pressControl('button', 'Turn on notifications');

  expect(requestPermission).toHaveBeenCalledTimes(1);
});
