import {screen, waitFor} from '@testing-library/react-native';
import {
  createErrorResponse,
  PENDING_RESPONSE,
} from '../../../dev/server/createInMemoryServer';
import {RootNavigator} from '../../../src/navigation/RootNavigator';
import {findButton, pressControl} from '../../support/controls';
import {waitForRoute} from '../../support/renderScreen';
import {renderWithProviders} from '../../support/renderWithProviders';

function renderFreshInstall(options) {
  return renderWithProviders(<RootNavigator />, {
    user: null,
    preferences: {isGuest: false},
    ...options,
  });
}

test('a new user goes to Onboarding', async () => {
  renderFreshInstall({responses: {signIn: {isNewUser: true}}});

  await pressControl('Continue with Google');

  expect(await screen.findByText('Where are you?')).toBeOnTheScreen();
});

test('a returning user goes to Discover', async () => {
  renderFreshInstall({responses: {signIn: {isNewUser: false}}});

  await pressControl('Continue with Google');

  await waitForRoute('Discover');
});

test('stores the tokens in the token storage', async () => {
  const tokens = {accessToken: 'access', refreshToken: 'refresh'};
  const {device} = renderFreshInstall({responses: {signIn: tokens}});

  await pressControl('Continue with Google');

  await waitFor(() => expect(device.tokens).toEqual(tokens));
});

test('disables the other providers while a sign-in is pending', async () => {
  renderFreshInstall({responses: {signIn: PENDING_RESPONSE}});

  await pressControl('Continue with Google');

  expect(
    screen.getByRole('button', {name: 'Continue with Apple'}),
  ).toBeDisabled();
});

test('a cancelled sign-in sends no request', async () => {
  const {server} = renderFreshInstall({
    platform: {signIn: {requestCredential: async () => null}},
  });

  await pressControl('Continue with Apple');

  expect(server.getRequests('signIn')).toEqual([]);
});

test("a provider's failure on the phone names the provider", async () => {
  const requestCredential = () => Promise.reject(new Error('NETWORK_ERROR'));
  renderFreshInstall({platform: {signIn: {requestCredential}}});

  await pressControl('Continue with Facebook');

  expect(await screen.findByText(/couldn’t reach Facebook/)).toBeOnTheScreen();
});

test('Retry signs in after the provider was unreachable', async () => {
  const {server} = renderFreshInstall({
    responses: {
      signIn: createErrorResponse(503, {code: 'provider_unavailable'}),
    },
  });
  await pressControl('Continue with Google');

  server.setResponses({signIn: {}});
  await pressControl('Retry');

  await waitForRoute('Discover');
});

test('Look around first opens Discover without an account', async () => {
  renderFreshInstall();

  await pressControl('Look around first');

  await waitForRoute('Discover');
});

test('a refused refresh returns to Sign-in', async () => {
  renderWithProviders(<RootNavigator />, {
    responses: {
      getCurrentUser: createErrorResponse(401),
      refreshSession: createErrorResponse(401),
    },
  });

  expect(await findButton('Look around first')).toBeOnTheScreen();
});
