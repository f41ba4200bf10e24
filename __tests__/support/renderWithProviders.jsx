import AsyncStorage from '@react-native-async-storage/async-storage';
import {onlineManager} from '@tanstack/react-query';
import {act, cleanup, render} from '@testing-library/react-native';

import {createFakeDevice} from '../../dev/fakes/createFakeDevice';
import {createFakePlatform} from '../../dev/fakes/createFakePlatform';
import {createScriptedPush} from '../../dev/fakes/scriptedPush';
import {createInMemoryServer} from '../../dev/server/createInMemoryServer';
import {AppProviders} from '../../src/context/AppProviders';
import {apiClient} from '../../src/services/apiClient';
import {createQueryClient} from '../../src/services/queryClient';
import {buildUser} from './fixtures';

const TOKENS = {accessToken: 'access-token', refreshToken: 'refresh-token'};

const servers = [];
const queryClients = [];

afterEach(() => {
  cleanup();
  queryClients.splice(0).forEach(queryClient => queryClient.clear());
  onlineManager.setOnline(true);
  const violations = servers.splice(0).flatMap(s => s.contractViolations);
  if (violations.length > 0) {
    throw new Error(`Calls outside openapi.json:\n${violations.join('\n')}`);
  }
});

/** Points `apiClient` at a new in-memory server with the given responses. */
export function startServer(responses = {}) {
  const server = createInMemoryServer();
  server.setResponses(responses);
  apiClient.defaults.adapter = server.adapter;
  servers.push(server);
  return server;
}

export function setOnline(isOnline) {
  return act(async () => onlineManager.setOnline(isOnline));
}

function createEventResponses(events) {
  return {
    listEvents: {items: events},
    getEvent: ({params}) =>
      events.find(event => Object.values(params).includes(event.id)),
  };
}

function createTestQueryClient() {
  const queryClient = createQueryClient();
  const {queries, mutations} = queryClient.getDefaultOptions();
  // An infinite gcTime starts no timer that would keep Jest running.
  queryClient.setDefaultOptions({
    queries: {...queries, gcTime: Infinity, retryDelay: 0},
    mutations: {...mutations, gcTime: Infinity, retryDelay: 0},
  });
  queryClients.push(queryClient);
  return queryClient;
}

/** Renders `element` in the app's providers. `user: null` is a guest. */
export function renderWithProviders(element, options = {}) {
  const {user = buildUser(), events, responses, preferences} = options;
  const server = startServer({
    ...(user && {getCurrentUser: user}),
    ...(events && createEventResponses(events)),
    ...responses,
  });
  const device = createFakeDevice({tokens: user && TOKENS, ...options.device});
  const platform = createFakePlatform({
    device,
    push: createScriptedPush(),
    ...options.platform,
  });
  const queryClient = createTestQueryClient();
  AsyncStorage.setItem(
    'preferences',
    JSON.stringify({isGuest: !user, ...preferences}),
  );

  const view = render(element, {
    wrapper: ({children}) => (
      <AppProviders platform={platform} queryClient={queryClient}>
        {children}
      </AppProviders>
    ),
  });
  return {...view, device, platform, queryClient, server, user};
}
