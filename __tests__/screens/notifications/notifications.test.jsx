import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {createScriptedPush} from '../../../dev/fakes/scriptedPush';
import {findButton, pressControl} from '../../support/controls';
import {
  buildEvent,
  buildFixture,
  buildUser,
  getTimeFromNow,
} from '../../support/fixtures';
import {
  getCurrentRoute,
  renderScreen,
  waitForRoute,
} from '../../support/renderScreen';

const EVENT = buildEvent();

function buildNotification(overrides) {
  return buildFixture('NotificationResponse', {
    type: 'new_event',
    target: 'event_detail',
    refId: EVENT.id,
    title: 'New from Blue Room Jazz',
    body: 'Late set',
    ...overrides,
  });
}

function renderWithPush(name, {pushOptions, ...options} = {}) {
  const push = createScriptedPush(pushOptions);
  const view = renderScreen(name, {
    platform: {push},
    events: [EVENT],
    ...options,
  });
  return {push, ...view};
}

function waitForRegistration(server) {
  return waitFor(() =>
    expect(server.getRequests('setPushToken')).toHaveLength(1),
  );
}

test('opens the target of a notice and marks it as read', async () => {
  const notification = buildNotification();
  const {server} = renderWithPush('Notifications', {
    responses: {listNotifications: {items: [notification]}},
  });

  await pressControl(/^Unread/);

  expect(getCurrentRoute().params).toEqual({eventId: EVENT.id});
  expect(server.getRequests('markNotificationRead')).toMatchObject([
    {params: {id: notification.id}},
  ]);
});

test('clears the unread state with Mark all as read', async () => {
  const notification = buildNotification();
  const {server} = renderWithPush('Notifications', {
    responses: {listNotifications: {items: [notification]}},
  });
  const button = await findButton('Mark all as read');
  const readNotification = {...notification, readAt: getTimeFromNow(0)};
  server.setResponses({listNotifications: {items: [readNotification]}});

  await userEvent.press(button);

  await waitFor(() =>
    expect(screen.queryByLabelText(/^Unread/)).not.toBeOnTheScreen(),
  );
});

test('lists notices when the push permission is denied', async () => {
  const {device} = renderWithPush('Notifications', {
    pushOptions: {permission: 'denied'},
    responses: {listNotifications: {items: [buildNotification()]}},
  });
  await screen.findByText('New from Blue Room Jazz');

  await userEvent.press(screen.getByText('Turn on'));

  expect(device.settingsOpenCount).toBe(1);
});

test('updates the bell and the app badge when a push arrives', async () => {
  const {push, server} = renderWithPush('Discover');
  await waitForRegistration(server);
  server.setResponses({getUnreadCount: {unreadCount: 2}});

  await act(async () => push.emitMessage(buildNotification()));

  await findButton('Notifications, 2 unread');
  expect(push.state.badgeCount).toBe(2);
});

test('displays a repeated push once and acknowledges it', async () => {
  const notification = buildNotification();
  const {push, server} = renderWithPush('Notifications');
  await waitForRegistration(server);

  await act(async () => push.emitMessage(notification));
  await act(async () => push.emitMessage(notification));

  expect(push.state.displayed).toEqual([notification]);
  expect(server.getRequests('acknowledgePush')).not.toHaveLength(0);
});

test.each([
  ['event_detail', 'EventDetail'],
  ['my_entries', 'Rewards'],
  ['notifications', 'Notifications'],
])('a cold start from a push for %s opens %s', async (target, routeName) => {
  renderWithPush('Profile', {
    user: buildUser({role: 'organizer'}),
    preferences: {isOrganizerMode: true},
    pushOptions: {launchNotification: buildNotification({target})},
  });

  await waitForRoute(routeName);
});

test('removes the reminders of an event that was cancelled', async () => {
  const joinedEvent = {startAt: EVENT.startAt, timeZone: 'UTC'};
  const {push, server} = renderWithPush('Notifications', {
    responses: {
      listParticipations: {
        items: [{...joinedEvent, reminderTimes: [getTimeFromNow(22)]}],
      },
    },
  });
  await waitFor(() => expect(push.state.reminders).toHaveLength(1));
  server.setResponses({listParticipations: {items: [joinedEvent]}});

  await act(async () =>
    push.emitMessage(buildNotification({type: 'event_status'})),
  );

  await waitFor(() => expect(push.state.reminders).toEqual([]));
});

test('the empty list leads to Discover, from organizer mode too', async () => {
  renderWithPush('Notifications', {
    user: buildUser({role: 'organizer'}),
    preferences: {isOrganizerMode: true},
  });

  await pressControl('Find events');

  expect(await screen.findByRole('tab', {name: 'Discover'})).toBeSelected();
});
