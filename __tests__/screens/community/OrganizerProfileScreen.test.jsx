import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {
  createErrorResponse,
  PENDING_RESPONSE,
} from '../../../dev/server/createInMemoryServer';
import {findButton, pressControl} from '../../support/controls';
import {buildFixture, buildUser} from '../../support/fixtures';
import {getCurrentRoute, renderScreen} from '../../support/renderScreen';

const ORGANIZER = buildFixture('OrganizerProfile', {
  displayName: 'Blue Room Jazz',
  rating: 4.8,
  reviewCount: 132,
  followerCount: 2140,
  shareUrl: 'https://hereabouts.test/o/1',
  socialLinks: [{kind: 'instagram', url: 'https://instagram.com/blueroom'}],
});

function renderProfile({responses, ...options} = {}) {
  return renderScreen('OrganizerProfile', {
    params: {organizerId: ORGANIZER.id},
    responses: {getOrganizer: ORGANIZER, ...responses},
    ...options,
  });
}

test('shows the rating and the review and follower counts', async () => {
  renderProfile();

  expect(await screen.findByLabelText('Rating: 4.8')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reviews: 132')).toBeOnTheScreen();
  expect(screen.getByLabelText('Followers: 2.1k')).toBeOnTheScreen();
});

test('opens a social link', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  renderProfile();

  await pressControl('Instagram', 'link');

  expect(openUrl).toHaveBeenCalledWith('https://instagram.com/blueroom');
});

test('shows Following before the server answers', async () => {
  renderProfile({responses: {followOrganizer: PENDING_RESPONSE}});

  await pressControl('Follow Blue Room Jazz');

  expect(await findButton('Following Blue Room Jazz')).toBeOnTheScreen();
});

test('rolls a refused follow back and says why', async () => {
  const error = {code: 'organizer_blocked', message: 'Unblock them first.'};
  renderProfile({
    responses: {followOrganizer: createErrorResponse(409, error)},
  });

  await pressControl('Follow Blue Room Jazz');

  expect(await screen.findByText(error.message)).toBeOnTheScreen();
  expect(await findButton('Follow Blue Room Jazz')).toBeOnTheScreen();
});

test('asks a guest to sign in before following', async () => {
  renderProfile({user: null});

  await pressControl('Follow Blue Room Jazz');

  expect(getCurrentRoute().name).toBe('SignIn');
});

test('offers no Follow on the user’s own profile', async () => {
  renderProfile({user: buildUser({id: ORGANIZER.id, role: 'organizer'})});

  await screen.findByLabelText('Rating: 4.8');

  expect(screen.queryByRole('button', {name: /^Follow/})).not.toBeOnTheScreen();
});

test('shares the profile’s web address', async () => {
  const {device} = renderProfile();

  await pressControl('More options');
  await pressControl('Share profile');

  expect(device.shares).toMatchObject([{url: ORGANIZER.shareUrl}]);
});

test('replaces the events with Unblock after a confirmed block', async () => {
  const {server} = renderProfile();
  await pressControl('More options');
  await pressControl('Block organizer');
  server.setResponses({getOrganizer: {...ORGANIZER, isBlocked: true}});

  await pressControl('Block');

  expect(await screen.findByText('Unblock')).toBeOnTheScreen();
  expect(screen.queryByText('Upcoming events')).not.toBeOnTheScreen();
});

test('sends a report with its reason and details', async () => {
  const {server} = renderProfile();
  await pressControl('More options');
  await pressControl('Report profile');
  await pressControl('Spam or a scam', 'radio');
  await userEvent.paste(screen.getByLabelText('Details (optional)'), 'Ads');

  await pressControl('Send report');

  await screen.findByText('Thanks. A moderator will take a look.');
  expect(server.getRequests('createReport')[0].body).toEqual({
    targetType: 'profile',
    targetId: ORGANIZER.id,
    reason: 'spam',
    details: 'Ads',
  });
});

test('requires a reason for a report', async () => {
  const {server} = renderProfile();
  await pressControl('More options');
  await pressControl('Report profile');

  await pressControl('Send report');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  expect(server.getRequests('createReport')).toEqual([]);
});

test('keeps the details of a dismissed report sheet', async () => {
  renderProfile();
  await pressControl('More options');
  await pressControl('Report profile');
  await userEvent.paste(
    await screen.findByLabelText('Details (optional)'),
    'Ads',
  );
  fireEvent(
    screen.getByLabelText('Report this profile'),
    'accessibilityEscape',
  );
  await waitFor(() =>
    expect(
      screen.queryByText('Send report', {hidden: true}),
    ).not.toBeOnTheScreen(),
  );

  await pressControl('More options');
  await pressControl('Report profile');

  expect(await screen.findByDisplayValue('Ads')).toBeOnTheScreen();
});

test('says that a removed profile is unavailable', async () => {
  const error = {code: 'organizer_not_found', message: 'Not available.'};
  renderProfile({responses: {getOrganizer: createErrorResponse(404, error)}});

  expect(
    await screen.findByText('This profile isn’t available'),
  ).toBeOnTheScreen();
});
