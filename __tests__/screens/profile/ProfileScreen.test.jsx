import {screen, waitFor} from '@testing-library/react-native';
import {
  NETWORK_ERROR,
  PENDING_RESPONSE,
} from '../../../dev/server/createInMemoryServer';
import {loadDrafts, storeDraft} from '../../../src/services/draftStore';
import {buildUser} from '../../support/fixtures';
import {pressControl} from '../../support/pressControl';
import {getCurrentRoute, renderScreen} from '../../support/renderScreen';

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

  await pressControl('Sign in');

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

  await pressControl(/^Switch to organizer mode/);
  await pressControl('Start organizing');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Dashboard'));
});

test('an organizer switches mode without a request', async () => {
  const {server} = renderScreen('Profile', {
    user: buildUser({role: 'organizer'}),
    responses: {getDashboard: PENDING_RESPONSE},
  });

  await pressControl(/^Switch to organizer mode/);

  await waitFor(() => expect(getCurrentRoute().name).toBe('Dashboard'));
  expect(server.getRequests('acquireOrganizerRole')).toEqual([]);
});

test('shows the chosen appearance', async () => {
  renderScreen('Profile');

  await pressControl('Appearance, System');
  await pressControl('Dark', 'radio');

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

  await pressControl('Change photo');
  await pressControl('Remove photo');
  await pressControl('Remove');

  expect(await screen.findByRole('button', {name: 'Add photo'})).toBeVisible();
});

test('explains a refused camera permission', async () => {
  const takePhoto = jest.fn().mockRejectedValue({code: 'permission'});
  renderScreen('Profile', {platform: {imagePicker: {takePhoto}}});

  await pressControl('Add photo');
  await pressControl('Take a photo');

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

  await pressControl('Sign out');
  expect(await screen.findByText('1 draft not synced')).toBeVisible();
  await pressControl('Discard and sign out');

  await waitFor(() => expect(getCurrentRoute().name).toBe('SignIn'));
  expect(await loadDrafts(user.id)).toEqual([]);
});
