import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import {waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import {push, registerPushBackgroundHandlers} from '../../src/platform/push';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => {}),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const PRESS = {
  id: 'notification-1',
  type: 'new_event',
  target: 'event_detail',
  refId: 'event-1',
};
const NOTIFICATION = {...PRESS, title: 'Jazz <3 & blues', body: 'Tonight'};
const NATIVE_NOTIFICATION = {
  id: PRESS.id,
  data: {type: PRESS.type, target: PRESS.target, refId: PRESS.refId},
};

const deliverPushes = jest.fn();
const getFirstCall = mockFunction => mockFunction.mock.calls[0];

function emitNativeEvent(register, type) {
  const [handleEvent] = getFirstCall(register);
  return handleEvent({type, detail: {notification: NATIVE_NOTIFICATION}});
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  registerPushBackgroundHandlers(deliverPushes);
});

test('register resolves the same installation id on every call', async () => {
  expect(await push.register()).toBe(await push.register());
});

test('display uses a channel that register created', async () => {
  await push.register();
  await push.display(NOTIFICATION);

  const [channels] = getFirstCall(notifee.createChannels);
  const [{android}] = getFirstCall(notifee.displayNotification);
  expect(channels.map(channel => channel.id)).toContain(android.channelId);
});

test.each([
  ['android', 'Jazz &lt;3 &amp; blues'],
  ['ios', 'Jazz <3 & blues'],
])('display keeps markup literal on %s', async (os, expectedTitle) => {
  jest.replaceProperty(Platform, 'OS', os);

  await push.display(NOTIFICATION);

  const [{title}] = getFirstCall(notifee.displayNotification);
  expect(title).toBe(expectedTitle);
});

test('display omits a null refId from the data', async () => {
  await push.display({...NOTIFICATION, refId: null});

  const [{data}] = getFirstCall(notifee.displayNotification);
  expect(data).toEqual({type: 'new_event', target: 'event_detail'});
});

test.each([
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.NOT_DETERMINED, 'denied'],
])('maps authorization status %i to %s', async (status, expected) => {
  notifee.requestPermission.mockResolvedValueOnce({
    authorizationStatus: status,
  });

  expect(await push.requestPermission()).toBe(expected);
});

test('onPress reports a press and ignores a dismissal', async () => {
  const listener = jest.fn();
  const unsubscribe = push.onPress(listener);

  await emitNativeEvent(notifee.onBackgroundEvent, EventType.DISMISSED);
  await emitNativeEvent(notifee.onBackgroundEvent, EventType.PRESS);
  unsubscribe();

  expect(listener.mock.calls).toEqual([[PRESS]]);
});

test('onPress replays an iOS cold-start press', async () => {
  const listener = jest.fn();
  await emitNativeEvent(notifee.onForegroundEvent, EventType.PRESS);

  const unsubscribe = push.onPress(listener);

  await waitFor(() => expect(listener.mock.calls).toEqual([[PRESS]]));
  unsubscribe();
});

test('onPress reports an Android cold-start press once', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValueOnce({
    notification: NATIVE_NOTIFICATION,
  });
  const listener = jest.fn();
  await emitNativeEvent(notifee.onBackgroundEvent, EventType.PRESS);

  const unsubscribe = push.onPress(listener);

  await waitFor(() => expect(listener.mock.calls).toEqual([[PRESS]]));
  unsubscribe();
});

test('scheduleReminders replaces the triggers with the future ones', async () => {
  const timestamp = Date.now() + 60_000;

  await push.scheduleReminders([
    {...NOTIFICATION, id: 'past', timestamp: Date.now() - 1},
    {...NOTIFICATION, id: 'future', timestamp},
  ]);

  expect(notifee.cancelTriggerNotifications).toHaveBeenCalledTimes(1);
  expect(notifee.createTriggerNotification.mock.calls).toMatchObject([
    [
      {id: 'future'},
      {timestamp, alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE}},
    ],
  ]);
});

test('overlapping scheduleReminders calls run one after the other', async () => {
  const reminder = {...NOTIFICATION, timestamp: Date.now() + 60_000};

  await Promise.all([
    push.scheduleReminders([reminder]),
    push.scheduleReminders([]),
  ]);

  const [creationIndex] =
    notifee.createTriggerNotification.mock.invocationCallOrder;
  const cancellationIndexes =
    notifee.cancelTriggerNotifications.mock.invocationCallOrder;
  expect(cancellationIndexes.at(-1)).toBeGreaterThan(creationIndex);
});

test('unregister cancels notifications and clears the badge', async () => {
  await push.unregister();

  expect(notifee.cancelAllNotifications).toHaveBeenCalledWith();
  expect(notifee.setBadgeCount).toHaveBeenCalledWith(0);
});

test('unregister cancels reminders that were still being scheduled', async () => {
  push.scheduleReminders([{...NOTIFICATION, timestamp: Date.now() + 60_000}]);

  await push.unregister();

  const [createOrder] =
    notifee.createTriggerNotification.mock.invocationCallOrder;
  const [cancelOrder] = notifee.cancelAllNotifications.mock.invocationCallOrder;
  expect(createOrder).toBeLessThan(cancelOrder);
});

test('background fetch finishes when delivery fails', async () => {
  deliverPushes.mockRejectedValueOnce(new Error('Network Error'));
  const [, handleFetch] = getFirstCall(BackgroundFetch.configure);

  await handleFetch('task-1');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test.each([
  [false, 1],
  [true, 0],
])(
  'the headless task with timeout=%s delivers %i times and finishes',
  async (timeout, expectedCount) => {
    const [runTask] = getFirstCall(BackgroundFetch.registerHeadlessTask);

    await runTask({taskId: 'task-1', timeout});

    expect(deliverPushes).toHaveBeenCalledTimes(expectedCount);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  },
);
