import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {
  NETWORK_ERROR,
  PENDING_RESPONSE,
} from '../../../dev/server/createInMemoryServer';
import {loadDrafts, storeDraft} from '../../../src/services/draftStore';
import {buildUser} from '../../support/fixtures';
import {getCurrentRoute, renderScreen} from '../../support/renderScreen';

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

test('shows the name, city, categories and coin balance', async () => {
  const user = buildUser({
    displayName: 'Zoë Kim',
    city: 'Chicago',
    categories: ['music', 'food'],
    coinBalance: 140,
  });
  renderScreen('Profile', {user});

  expect(await screen.findByRole('heading', {name: 'Zoë Kim'})).toBeVisible();
  expect(screen.getByText('Chicago · Music, Food & drink')).toBeVisible();
  expect(screen.getByRole('button', {name: /140 coins/})).toBeVisible();
});

test('offers a guest Sign in', async () => {
  renderScreen('Profile', {user: null});

  await pressButton('Sign in');

  expect(getCurrentRoute().name).toBe('SignIn');
});

test('gives a moderator the queue and no organizer mode', async () => {
  renderScreen('Profile', {user: buildUser({role: 'moderator'})});

  expect(
    await screen.findByRole('button', {name: /^Moderation/}),
  ).toBeVisible();
  expect(screen.queryByText('Switch to organizer mode')).toBeNull();
});

test('a participant becomes an organizer after confirming', async () => {
  const user = buildUser();
  renderScreen('Profile', {
    user,
    responses: {
      getDashboard: PENDING_RESPONSE,
      acquireOrganizerRole: {...user, role: 'organizer'},
    },
  });

  await pressButton(/^Switch to organizer mode/);
  await pressButton('Start organizing');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Dashboard'));
});

test('an organizer switches mode without a request', async () => {
  const {server} = renderScreen('Profile', {
    user: buildUser({role: 'organizer'}),
    responses: {getDashboard: PENDING_RESPONSE},
  });

  await pressButton(/^Switch to organizer mode/);

  await waitFor(() => expect(getCurrentRoute().name).toBe('Dashboard'));
  expect(server.getRequests('acquireOrganizerRole')).toEqual([]);
});

test('shows the chosen appearance', async () => {
  renderScreen('Profile');

  await pressButton('Appearance, System');
  await userEvent.press(await screen.findByRole('radio', {name: 'Dark'}));

  expect(
    await screen.findByRole('button', {name: 'Appearance, Dark'}),
  ).toBeVisible();
});

test('removes the photo after confirming', async () => {
  const user = buildUser({photoUrl: 'https://example.com/photo.jpg'});
  renderScreen('Profile', {
    user,
    responses: {updateCurrentUser: ({body}) => ({...user, ...body})},
  });

  await pressButton('Change photo');
  await pressButton('Remove photo');
  await pressButton('Remove');

  expect(await screen.findByRole('button', {name: 'Add photo'})).toBeVisible();
});

test('explains a refused camera permission', async () => {
  const takePhoto = jest.fn().mockRejectedValue({code: 'permission'});
  renderScreen('Profile', {platform: {imagePicker: {takePhoto}}});

  await pressButton('Add photo');
  await pressButton('Take a photo');

  expect(
    await screen.findByText(/Allow access to your camera/),
  ).toBeOnTheScreen();
});

test('Sign out warns about unsynced drafts and then discards them', async () => {
  const user = buildUser({role: 'organizer'});
  await storeDraft(user.id, {
    id: 'draft-id',
    values: {},
    base: null,
    syncError: 'Refused',
  });
  renderScreen('Profile', {user, responses: {signOut: NETWORK_ERROR}});

  await pressButton('Sign out');
  expect(await screen.findByText('1 draft not synced')).toBeVisible();
  await pressButton('Discard and sign out');

  await waitFor(() => expect(getCurrentRoute().name).toBe('SignIn'));
  expect(await loadDrafts(user.id)).toEqual([]);
});
