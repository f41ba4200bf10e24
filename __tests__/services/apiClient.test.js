import {createFakeDevice} from '../../dev/fakes/createFakeDevice';
import {createFakePlatform} from '../../dev/fakes/createFakePlatform';
import {
  createErrorResponse,
  NETWORK_ERROR,
} from '../../dev/server/createInMemoryServer';
import {
  configureApiClient,
  subscribeToSessionExpiry,
} from '../../src/services/apiClient';
import {convertToApiError} from '../../src/services/ApiError';
import {fetchCurrentUser} from '../../src/services/authService';
import {clearTokens, saveTokens} from '../../src/services/tokenStore';
import {startServer} from '../support/renderWithProviders';

const EXPIRED_TOKENS = {accessToken: 'expired', refreshToken: 'first'};
const FRESH_TOKENS = {accessToken: 'fresh', refreshToken: 'second'};

function startExpiredSession(refreshResponse) {
  const device = createFakeDevice({tokens: EXPIRED_TOKENS});
  configureApiClient(createFakePlatform({device}));
  const server = startServer({
    refreshSession: refreshResponse,
    getCurrentUser: ({headers}) =>
      headers.Authorization === 'Bearer fresh'
        ? {displayName: 'Zoë'}
        : createErrorResponse(401),
  });
  return {device, server};
}

test('retries a request after refreshing an expired token', async () => {
  startExpiredSession(FRESH_TOKENS);

  expect(await fetchCurrentUser()).toMatchObject({displayName: 'Zoë'});
});

test('stores the rotated tokens', async () => {
  const {device} = startExpiredSession(FRESH_TOKENS);

  await fetchCurrentUser();

  expect(device.tokens).toEqual(FRESH_TOKENS);
});

test('concurrent requests share one refresh', async () => {
  const {server} = startExpiredSession(FRESH_TOKENS);

  await Promise.all([fetchCurrentUser(), fetchCurrentUser()]);

  expect(server.getRequests('refreshSession')).toHaveLength(1);
});

test('a second 401 is not retried', async () => {
  const {server} = startExpiredSession({...FRESH_TOKENS, accessToken: 'bad'});

  await expect(fetchCurrentUser()).rejects.toMatchObject({status: 401});

  expect(server.getRequests('getCurrentUser')).toHaveLength(2);
});

test('a refused refresh ends the session', async () => {
  const {device} = startExpiredSession(createErrorResponse(401));
  const handleExpiry = jest.fn();
  const unsubscribe = subscribeToSessionExpiry(handleExpiry);

  await expect(fetchCurrentUser()).rejects.toMatchObject({status: 401});

  unsubscribe();
  expect(device.tokens).toBeNull();
  expect(handleExpiry).toHaveBeenCalledTimes(1);
});

test.each([
  ['a network failure', NETWORK_ERROR],
  ['a database outage', createErrorResponse(503)],
])('%s during the refresh keeps the tokens', async (_, refreshResponse) => {
  const {device} = startExpiredSession(refreshResponse);

  await expect(fetchCurrentUser()).rejects.toThrow();

  expect(device.tokens).toEqual(EXPIRED_TOKENS);
});

test('a refresh that ends after sign-out stores nothing', async () => {
  const {device} = startExpiredSession(async () => {
    await clearTokens();
    return FRESH_TOKENS;
  });

  await expect(fetchCurrentUser()).rejects.toMatchObject({status: 401});

  expect(device.tokens).toBeNull();
});

test.each([
  ['a success', {displayName: 'Zoë'}],
  ['a 401', createErrorResponse(401)],
])('%s for the previous account is discarded', async (_, response) => {
  const {server} = startExpiredSession(FRESH_TOKENS);
  server.setResponses({
    getCurrentUser: async () => {
      await clearTokens();
      await saveTokens({accessToken: 'other', refreshToken: 'other'});
      return response;
    },
  });

  await expect(fetchCurrentUser()).rejects.toMatchObject({code: 'signed_out'});

  expect(server.getRequests('getCurrentUser')).toHaveLength(1);
});

test('a timeout has its own error code', () => {
  expect(convertToApiError({code: 'ECONNABORTED'}).code).toBe('timeout');
});

test("a proxy's error page is not shown to the user", () => {
  const error = convertToApiError({response: {status: 502, data: '<html>'}});

  expect(error.message).toBe(
    'Something went wrong on our side. Please try again.',
  );
});
