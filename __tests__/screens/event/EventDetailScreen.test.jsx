import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {
  createErrorResponse,
  PENDING_RESPONSE,
} from '../../../dev/server/createInMemoryServer';
import {findButton, pressControl} from '../../support/controls';
import {
  buildEvent,
  buildUser,
  createUuid,
  getTimeFromNow,
} from '../../support/fixtures';
import {getCurrentRoute, renderScreen} from '../../support/renderScreen';
import {setOnline} from '../../support/renderWithProviders';

const PAST_TIMES = {startAt: getTimeFromNow(-5), endAt: getTimeFromNow(-2)};

function renderDetail(overrides, options) {
  const event = buildEvent(overrides);
  const view = renderScreen('EventDetail', {
    events: [event],
    params: {eventId: event.id},
    ...options,
  });

  /** Answer `operationId` with `changes`, which later fetches then include. */
  function scriptChange(operationId, changes) {
    view.server.setResponses({
      [operationId]: () => {
        Object.assign(event, changes);
        return changes;
      },
    });
  }
  return {...view, event, scriptChange};
}

test.each([
  ['Full', {capacity: 2, joinCount: 2}],
  ['Cancelled', {status: 'cancelled', isJoined: true}],
  ['This event has ended', {...PAST_TIMES, isJoined: true}],
  ['Joining is paused', {status: 'submitted', hasChangesInReview: true}],
])('shows a disabled "%s" in place of Join', async (name, overrides) => {
  renderDetail(overrides);

  expect(await findButton(name)).toBeDisabled();
});

test('shows the remaining spots when few are left', async () => {
  renderDetail({capacity: 60, joinCount: 54});

  expect(await findButton('Join · 54 going')).toBeEnabled();
  expect(screen.getByText('6 spots left')).toBeVisible();
});

test('Join confirms the seat', async () => {
  const {scriptChange} = renderDetail();
  scriptChange('joinEvent', {isJoined: true, joinCount: 1});

  await pressControl('Join');

  expect(await screen.findByText('You’re going')).toBeVisible();
});

test('a join that loses the last seat shows why and offers the waitlist', async () => {
  const {server, event} = renderDetail({capacity: 1});
  await findButton('Join');
  event.joinCount = 1;
  server.setResponses({
    joinEvent: createErrorResponse(409, {message: 'This event is full.'}),
  });

  await pressControl('Join');

  expect(await screen.findByText('This event is full.')).toBeOnTheScreen();
  expect(await findButton('Join waitlist')).toBeEnabled();
});

test('joining the waitlist shows the position', async () => {
  const {scriptChange} = renderDetail({capacity: 1, joinCount: 1});
  scriptChange('joinWaitlist', {waitlistPosition: 2, joinCount: 1});

  await pressControl('Join waitlist');

  expect(await screen.findByText('2nd in line')).toBeVisible();
});

test.each([
  ['Leave event', 'leaveEvent', {isJoined: true}],
  ['Leave waitlist', 'leaveWaitlist', {waitlistPosition: 1}],
])('"%s" needs a confirmation', async (name, operationId, overrides) => {
  const {server} = renderDetail(overrides);

  await pressControl('Leave');
  await findButton(name);
  expect(server.getRequests(operationId)).toEqual([]);
  await pressControl(name);

  await waitFor(() => expect(server.getRequests(operationId)).toHaveLength(1));
});

test('Join sends nothing offline and says why', async () => {
  const {server} = renderDetail();
  await findButton('Join');
  await setOnline(false);

  await pressControl('Join');

  await screen.findByText('Connect to join or leave events.');
  expect(server.getRequests('joinEvent')).toEqual([]);
});

test('the heart fills before the server answers', async () => {
  renderDetail({}, {responses: {addFavorite: PENDING_RESPONSE}});

  await pressControl('Add to favorites');

  expect(await findButton('Remove from favorites')).toBeVisible();
});

test('the heart empties again when saving fails', async () => {
  const addFavorite = createErrorResponse(503, {message: 'Try again soon.'});
  renderDetail({}, {responses: {addFavorite}});

  await pressControl('Add to favorites');

  await screen.findByText('Try again soon.');
  expect(await findButton('Add to favorites')).toBeVisible();
});

test('Share passes the link and records the share', async () => {
  const shareUrl = 'https://hereabouts.test/e/1';
  const {device, server} = renderDetail({shareUrl});
  await screen.findByText('About');

  await pressControl('Share');

  await waitFor(() =>
    expect(server.getRequests('recordEventShare')).toHaveLength(1),
  );
  expect(device.shares).toMatchObject([{url: shareUrl}]);
});

test('"Add to calendar" opens the calendar file', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const {event, platform} = renderDetail();

  await pressControl('Add to calendar');

  expect(openUrl).toHaveBeenCalledWith(
    `${platform.apiUrl}/events/${event.id}/calendar.ics`,
  );
});

test('records one view', async () => {
  const {server} = renderDetail();

  await screen.findByText('About');

  expect(server.getRequests('recordEventView')).toHaveLength(1);
});

test('shows announcements and the review state of an edit', async () => {
  renderDetail({
    isJoined: true,
    hasChangesInReview: true,
    announcements: [{text: 'Use the side entrance.'}],
  });

  expect(await screen.findByText('Use the side entrance.')).toBeVisible();
  expect(screen.getByText('Changes in review')).toBeVisible();
});

test('the organizer manages the event instead of joining it', async () => {
  const user = buildUser({role: 'organizer'});
  renderDetail({isOwn: true, organizer: {id: user.id}}, {user});

  expect(await findButton('Manage event')).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Join'})).toBeNull();
});

test('a guest who presses Join is asked to sign in', async () => {
  renderDetail({}, {user: null});

  await pressControl('Join');

  expect(getCurrentRoute().name).toBe('SignIn');
});

test('an unknown event says that it is not available', async () => {
  renderScreen('EventDetail', {
    params: {eventId: createUuid()},
    responses: {getEvent: createErrorResponse(404)},
  });

  expect(await screen.findByText('This event isn’t available')).toBeVisible();
});

test('shows the tapped card while the detail loads', async () => {
  renderScreen('Discover', {
    events: [buildEvent({title: 'Jazz'})],
    responses: {getEvent: PENDING_RESPONSE},
  });

  fireEvent.press(await screen.findByText('Jazz'));

  expect(await screen.findByRole('heading', {name: 'Jazz'})).toBeVisible();
});
