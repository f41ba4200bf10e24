import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {
  createErrorResponse,
  PENDING_RESPONSE,
} from '../../../dev/server/createInMemoryServer';
import {RootNavigator} from '../../../src/navigation/RootNavigator';
import {getCurrentRoute} from '../../support/renderScreen';
import {renderWithProviders} from '../../support/renderWithProviders';

function renderFreshInstall(options) {
  return renderWithProviders(<RootNavigator />, {
    user: null,
    preferences: {isGuest: false},
    ...options,
  });
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

function waitForRoute(name) {
  return waitFor(() => expect(getCurrentRoute().name).toBe(name));
}

test('a new user goes to Onboarding', async () => {
  renderFreshInstall({responses: {signIn: {isNewUser: true}}});

  await pressButton('Continue with Google');

  expect(await screen.findByText('Where are you?')).toBeOnTheScreen();
});

test('a returning user goes to Discover', async () => {
  renderFreshInstall({responses: {signIn: {isNewUser: false}}});

  await pressButton('Continue with Google');

  await waitForRoute('Discover');
});

test('stores the tokens in the token storage', async () => {
  const tokens = {accessToken: 'access', refreshToken: 'refresh'};
  const {device} = renderFreshInstall({responses: {signIn: tokens}});

  await pressButton('Continue with Google');

  await waitFor(() => expect(device.tokens).toEqual(tokens));
});

test('disables the other providers while a sign-in is pending', async () => {
  renderFreshInstall({responses: {signIn: PENDING_RESPONSE}});

  await pressButton('Continue with Google');

  expect(
    screen.getByRole('button', {name: 'Continue with Apple'}),
  ).toBeDisabled();
});

test('a cancelled sign-in sends no request', async () => {
  const {server} = renderFreshInstall({
    platform: {signIn: {requestCredential: async () => null}},
  });

  await pressButton('Continue with Apple');

  expect(server.getRequests('signIn')).toEqual([]);
});

test("a provider's failure on the phone names the provider", async () => {
  const requestCredential = () => Promise.reject(new Error('NETWORK_ERROR'));
  renderFreshInstall({platform: {signIn: {requestCredential}}});

  await pressButton('Continue with Facebook');

  expect(await screen.findByText(/couldn’t reach Facebook/)).toBeOnTheScreen();
});

test('Retry signs in after the provider was unreachable', async () => {
  const {server} = renderFreshInstall({
    responses: {
      signIn: createErrorResponse(503, {code: 'provider_unavailable'}),
    },
  });
  await pressButton('Continue with Google');

  server.setResponses({signIn: {}});
  await pressButton('Retry');

  await waitForRoute('Discover');
});

test('Look around first opens Discover without an account', async () => {
  renderFreshInstall();

  await pressButton('Look around first');

  await waitForRoute('Discover');
});

test('a refused refresh returns to Sign-in', async () => {
  renderWithProviders(<RootNavigator />, {
    responses: {
      getCurrentUser: createErrorResponse(401),
      refreshSession: createErrorResponse(401),
    },
  });

  expect(
    await screen.findByRole('button', {name: 'Look around first'}),
  ).toBeOnTheScreen();
});
