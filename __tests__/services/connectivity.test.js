import {onlineManager} from '@tanstack/react-query';
import {createFakePlatform} from '../../dev/fakes/createFakePlatform';
import {NETWORK_ERROR} from '../../dev/server/createInMemoryServer';
import {configureApiClient} from '../../src/services/apiClient';
import {fetchCurrentUser} from '../../src/services/authService';
import {startConnectivityMonitor} from '../../src/services/connectivity';
import {startServer} from '../support/renderWithProviders';

let stopMonitor;

beforeEach(() => {
  jest.useFakeTimers();
  configureApiClient(createFakePlatform());
  stopMonitor = startConnectivityMonitor();
});

afterEach(() => {
  stopMonitor();
  jest.useRealTimers();
});

async function sendFailingRequest() {
  await Promise.allSettled([fetchCurrentUser()]);
  await jest.advanceTimersByTimeAsync(0);
}

test('an unreachable server counts as offline', async () => {
  startServer({getCurrentUser: NETWORK_ERROR, getHealth: NETWORK_ERROR});

  await sendFailingRequest();

  expect(onlineManager.isOnline()).toBe(false);
});

test('one failed request to a healthy server does not count as offline', async () => {
  startServer({getCurrentUser: NETWORK_ERROR});

  await sendFailingRequest();

  expect(onlineManager.isOnline()).toBe(true);
});

test('goes back online when the server answers again', async () => {
  const server = startServer({
    getCurrentUser: NETWORK_ERROR,
    getHealth: NETWORK_ERROR,
  });
  await sendFailingRequest();

  server.setResponses({getHealth: {}});
  await jest.advanceTimersByTimeAsync(5000);

  expect(onlineManager.isOnline()).toBe(true);
});
