import {screen} from '@testing-library/react-native';
import {
  NETWORK_ERROR,
  PENDING_RESPONSE,
} from '../../../dev/server/createInMemoryServer';
import {loadDrafts, storeDraft} from '../../../src/services/draftStore';
import {findButton, pressControl} from '../../support/controls';
import {buildUser} from '../../support/fixtures';
import {
  getCurrentRoute,
  renderScreen,
  waitForRoute,
} from '../../support/renderScreen';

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

  expect(await findButton(/^Moderation/)).toBeVisible();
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

  await waitForRoute('Dashboard');
});

test('an organizer switches mode without a request', async () => {
  const {server} = renderScreen('Profile', {
    user: buildUser({role: 'organizer'}),
    responses: {getDashboard: PENDING_RESPONSE},
  });

  await pressControl(/^Switch to organizer mode/);

  await waitForRoute('Dashboard');
  expect(server.getRequests('acquireOrganizerRole')).toEqual([]);
});

test('shows the chosen appearance', async () => {
  renderScreen('Profile');

  await pressControl('Appearance, System');
  await pressControl('Dark', 'radio');

  expect(await findButton('Appearance, Dark')).toBeVisible();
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

  expect(await findButton('Add photo')).toBeVisible();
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

describe('Sign out with an unsynced draft', () => {
  const user = buildUser({role: 'organizer'});

  beforeEach(async () => {
    const draft = {
      id: 'draft-id',
      values: {},
      base: null,
      syncError: 'Refused',
    };
    await storeDraft(user.id, draft);
    renderScreen('Profile', {user, responses: {signOut: NETWORK_ERROR}});
    await pressControl('Sign out');
  });

  test('warns first', async () => {
    expect(await screen.findByText('1 draft not synced')).toBeVisible();
  });

  test('discards the draft after the confirmation', async () => {
    await pressControl('Discard and sign out');

    await waitForRoute('SignIn');
    expect(await loadDrafts(user.id)).toEqual([]);
  });
});
