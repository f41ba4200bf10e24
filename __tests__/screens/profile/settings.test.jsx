import {screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {
  createErrorResponse,
  PENDING_RESPONSE,
} from '../../../dev/server/createInMemoryServer';
import {pressControl} from '../../support/controls';
import {buildUser} from '../../support/fixtures';
import {
  getCurrentRoute,
  renderScreen,
  waitForRoute,
} from '../../support/renderScreen';

const REFUSAL = createErrorResponse(503, {message: 'Try again later.'});

describe('notification settings', () => {
  const user = buildUser({
    notifyPrefs: {newEvents: true, draws: true, reminders: true},
  });

  test('a toggle changes at once and sends only its preference', async () => {
    const {server} = renderScreen('NotificationSettings', {
      user,
      responses: {updateCurrentUser: PENDING_RESPONSE},
    });

    await pressControl(/^Prize draws/, 'switch');

    expect(
      await screen.findByRole('switch', {name: /^Prize draws/, checked: false}),
    ).toBeVisible();
    expect(server.getRequests('updateCurrentUser')[0].body).toEqual({
      notifyPrefs: {draws: false},
    });
  });

  test('a failed toggle reverts', async () => {
    renderScreen('NotificationSettings', {
      user,
      responses: {updateCurrentUser: REFUSAL},
    });

    await pressControl(/^Reminders/, 'switch');

    await screen.findByText('Try again later.');
    expect(
      await screen.findByRole('switch', {name: /^Reminders/, checked: true}),
    ).toBeVisible();
  });
});

describe('account deletion', () => {
  async function confirmDeletion() {
    await pressControl('Delete my account');
    await pressControl('Delete for good');
  }

  test('names what an organizer with coins loses', async () => {
    renderScreen('DeleteAccount', {
      user: buildUser({role: 'organizer', coinBalance: 140}),
    });

    expect(await screen.findByText('You lose 140 coins')).toBeVisible();
    expect(screen.getByText('Your events are cancelled')).toBeVisible();
  });

  test('signs out after the request', async () => {
    const {server, device} = renderScreen('DeleteAccount');

    await confirmDeletion();

    await waitForRoute('SignIn');
    expect(server.getRequests('requestAccountDeletion')).toHaveLength(1);
    expect(device.tokens).toBeNull();
  });

  test('keeps the session when the request fails', async () => {
    renderScreen('DeleteAccount', {
      responses: {requestAccountDeletion: REFUSAL},
    });

    await confirmDeletion();

    // The open sheet is modal, which hides the toast from queries.
    expect(
      await screen.findByText('Try again later.', {hidden: true}),
    ).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('DeleteAccount');
  });
});

test('Download my data shares the export as a JSON file', async () => {
  const activity = {favorites: [{eventTitle: 'Café Öl'}]};
  const {device} = renderScreen('Privacy', {
    responses: {exportUserData: {activity}},
  });

  await pressControl(/^Download my data/);

  await waitFor(() => expect(device.shares).toHaveLength(1));
  expect(JSON.parse(device.shares[0].text).activity).toEqual(activity);
});

test('a guest can open the terms from Help', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const {platform} = renderScreen('Help', {user: null});

  await pressControl('Terms of Use', 'link');

  expect(openUrl).toHaveBeenCalledWith(`${platform.apiUrl}/terms`);
});
