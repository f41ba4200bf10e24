import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {createErrorResponse} from '../../../dev/server/createInMemoryServer';
import {pressControl} from '../../support/controls';
import {buildFixture, buildUser, getTimeFromNow} from '../../support/fixtures';
import {getCurrentRoute, renderScreen} from '../../support/renderScreen';
import {setOnline} from '../../support/renderWithProviders';

const CLAIM_BUTTON = {name: 'Claim 10 coins for View 5 events'};
const user = buildUser({coinBalance: 140});
const finishedChallenge = buildFixture('ChallengeResponse', {
  title: 'View 5 events',
  action: 'view_events',
  target: 5,
  count: 5,
  reward: 10,
});

function buildChallengeList(challengeOverrides) {
  return {
    items: [{...finishedChallenge, ...challengeOverrides}],
    resetsAt: getTimeFromNow(6),
    profileTask: {reward: 50},
    shareAppTask: {reward: 10},
  };
}

function renderChallenges(responses) {
  return renderScreen('Rewards', {
    user,
    responses: {listChallenges: buildChallengeList(), ...responses},
  });
}

test('invites a guest to sign in and loads no challenges', async () => {
  const {server} = renderScreen('Rewards', {user: null});

  expect(await screen.findByText('Earn coins, win prizes')).toBeOnTheScreen();
  expect(server.getRequests('listChallenges')).toHaveLength(0);
});

test('a claim raises the balance, marks the challenge done and triggers a haptic', async () => {
  const {server, device} = renderChallenges();
  const claimButton = await screen.findByRole('button', CLAIM_BUTTON);
  server.setResponses({
    claimChallenge: {amount: 10, coinBalance: 150},
    getCurrentUser: {...user, coinBalance: 150},
    listChallenges: buildChallengeList({claimedAt: getTimeFromNow(0)}),
  });

  await userEvent.press(claimButton);

  expect(await screen.findByText('150')).toBeOnTheScreen();
  expect(screen.getByText('Done')).toBeOnTheScreen();
  expect(device.haptics).toEqual(['success']);
});

test('shows why a claim was refused', async () => {
  const message = 'You already claimed this reward.';
  renderChallenges({
    claimChallenge: createErrorResponse(409, {
      code: 'challenge_already_claimed',
      message,
    }),
  });

  await userEvent.press(await screen.findByRole('button', CLAIM_BUTTON));

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('sends no claim while offline', async () => {
  const {server} = renderChallenges();
  const claimButton = await screen.findByRole('button', CLAIM_BUTTON);
  await setOnline(false);

  await userEvent.press(claimButton);

  expect(await screen.findByText(/Connect to claim/)).toBeOnTheScreen();
  expect(server.getRequests('claimChallenge')).toHaveLength(0);
});

test('an unfinished challenge shows its progress and opens Discover', async () => {
  renderChallenges({listChallenges: buildChallengeList({count: 2})});

  await pressControl(/2 of 5/);

  expect(getCurrentRoute().name).toBe('Discover');
});

test('reports an app open for a day that started while the app was open', async () => {
  const {server} = renderChallenges({
    listChallenges: buildChallengeList({action: 'open_app', count: 0}),
  });

  await waitFor(() =>
    expect(server.getRequests('recordAppOpen').length).toBeGreaterThan(1),
  );
});

test('names the parts that the profile still lacks', async () => {
  renderChallenges();

  expect(
    await screen.findByText('Add a photo, a bio and a category'),
  ).toBeOnTheScreen();
});

test('sharing the app opens the share sheet and pays the reward', async () => {
  const {device} = renderChallenges({
    recordAppShare: {amount: 10, coinBalance: 150},
  });

  await pressControl(/^Share Hereabouts/);

  expect(await screen.findByLabelText('Balance: 150 coins')).toBeOnTheScreen();
  expect(device.shares).toHaveLength(1);
});

test('the history shows credits and debits with their signs', async () => {
  const items = [
    {amount: -20, reason: 'draw_entry', description: 'Two season passes'},
    {amount: 50, reason: 'profile', description: 'Completed your profile'},
  ];
  renderChallenges({listCoinTransactions: {items}});

  await pressControl('Coin history');

  expect(await screen.findByText('−20')).toBeOnTheScreen();
  expect(screen.getByText('+50')).toBeOnTheScreen();
});
