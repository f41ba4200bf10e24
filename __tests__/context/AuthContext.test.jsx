import AsyncStorage from '@react-native-async-storage/async-storage';
import {dehydrate, QueryClient} from '@tanstack/react-query';
import {act, screen, waitFor} from '@testing-library/react-native';
import {
  createErrorResponse,
  NETWORK_ERROR,
  PENDING_RESPONSE,
} from '../../dev/server/createInMemoryServer';
import {loadDrafts, storeDraft} from '../../src/services/draftStore';
import {CURRENT_USER_KEY} from '../../src/services/queryKeys';
import {createPersistOptions} from '../../src/services/queryPersistence';
import {findButton, pressControl} from '../support/controls';
import {buildEvent, buildUser} from '../support/fixtures';
import {
  buildLocalDraft,
  buildManagedEvent,
  organizer,
  renderEventScreen,
  renderOrganizerScreen,
} from '../support/managedEvents';
import {renderScreen, waitForRoute} from '../support/renderScreen';

async function signOut() {
  await pressControl('Sign out');
  await screen.findByText('Sign out?');
  await pressControl('Sign out');
  await waitForRoute('SignIn');
}

async function storeCachedUser(user) {
  const queryClient = new QueryClient();
  queryClient.setQueryData(CURRENT_USER_KEY, user);
  const {persister, buster} = createPersistOptions();
  const clientState = dehydrate(queryClient);
  queryClient.clear();
  await persister.persistClient({buster, timestamp: Date.now(), clientState});
}

async function loadPreferences() {
  return JSON.parse(await AsyncStorage.getItem('preferences'));
}

test('signing out does not wait for the server', async () => {
  const {server, device} = renderScreen('Profile', {
    responses: {signOut: PENDING_RESPONSE},
  });

  await signOut();

  expect(device.tokens).toBeNull();
  expect(server.getRequests('signOut')).toMatchObject([
    {body: {refreshToken: 'refresh-token'}},
  ]);
});

test('the next account does not see the cached lists of the last', async () => {
  const {server} = renderScreen('Favorites', {
    responses: {listFavorites: {items: [buildEvent({title: 'Jazz'})]}},
  });
  await screen.findByText('Jazz');
  await pressControl('Profile', 'tab');
  await signOut();
  server.setResponses({listFavorites: PENDING_RESPONSE});

  await pressControl('Continue with Google');
  await pressControl('Favorites', 'tab');

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('Jazz')).toBeNull();
});

test('a session that ended while the app was closed leaves no data', async () => {
  await storeCachedUser(buildUser());

  const {queryClient} = renderScreen('Profile', {
    user: null,
    preferences: {recentSearches: ['tacos']},
  });

  await waitForRoute('SignIn');
  expect(queryClient.getQueryData(CURRENT_USER_KEY)).toBeUndefined();
  expect(await loadPreferences()).not.toHaveProperty('recentSearches');
});

test.each([
  ['Join', 'joinEvent'],
  ['Add to favorites', 'addFavorite'],
  ['Follow Riverside Collective', 'followOrganizer'],
])('a guest’s "%s" resumes after sign-in', async (name, operationId) => {
  const event = buildEvent();
  const {server} = renderScreen('EventDetail', {
    user: null,
    params: {eventId: event.id},
    events: [event],
  });

  await pressControl(name);
  await pressControl('Continue with Google');

  await waitForRoute('EventDetail');
  await waitFor(() => expect(server.getRequests(operationId)).toHaveLength(1));
});

test('a guest’s navigation to a member screen resumes after sign-in', async () => {
  renderScreen('Discover', {user: null});

  await pressControl('Notifications');
  await pressControl('Continue with Google');

  expect(await screen.findByText('Nothing yet')).toBeOnTheScreen();
});

test.each([
  ['Dashboard', 'New event'],
  ['EventEditor', 'Submit'],
  ['EventManage', 'Duplicate'],
  ['NotificationSettings', /^All notifications/],
  ['ProfileCity', 'Close'],
])('a forced sign-out on %s returns to Sign-in', async (name, buttonName) => {
  const {server, queryClient} = renderEventScreen(name, buildManagedEvent());
  await findButton(buttonName);
  server.setResponses({
    getCurrentUser: createErrorResponse(401),
    refreshSession: createErrorResponse(401),
  });

  await act(() => queryClient.refetchQueries({queryKey: CURRENT_USER_KEY}));

  expect(await findButton('Look around first')).toBeOnTheScreen();
});

test('a forced sign-out keeps the drafts for the next sign-in', async () => {
  const draft = buildLocalDraft(buildManagedEvent(), {title: 'Poetry'});
  await storeDraft(organizer.id, draft);
  renderOrganizerScreen('Profile', {
    responses: {
      getCurrentUser: createErrorResponse(401),
      refreshSession: createErrorResponse(401),
    },
  });

  await findButton('Look around first');

  expect(await loadDrafts(organizer.id)).toMatchObject([draft]);
});

test('a guest who signs up to join is asked to allow notifications', async () => {
  const event = buildEvent();
  const {platform} = renderScreen('EventDetail', {
    user: null,
    params: {eventId: event.id},
    events: [event],
    responses: {signIn: {isNewUser: true}, joinEvent: {isJoined: true}},
  });
  const requestPermission = jest.spyOn(platform.push, 'requestPermission');

  await pressControl('Join');
  await pressControl('Continue with Google');

  await waitFor(() => expect(requestPermission).toHaveBeenCalledTimes(1));
});

test('opens offline from the stored account when the cache is empty', async () => {
  renderScreen('Profile', {
    preferences: {account: buildUser({displayName: 'Zoë'})},
    responses: {getCurrentUser: NETWORK_ERROR, getHealth: NETWORK_ERROR},
  });

  expect(await screen.findByText('Zoë')).toBeOnTheScreen();
});

test('stores the account once it has loaded', async () => {
  const {user} = renderScreen('Profile');

  await screen.findByText(user.displayName);

  const {account} = JSON.parse(await AsyncStorage.getItem('preferences'));
  expect(account.id).toBe(user.id);
});
