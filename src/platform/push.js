import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import {getInstallationId} from '../services/installationId';
import {subscribeToPushes} from '../services/pushDelivery';
import {
  ANDROID_CHANNELS,
  fromNotifeeNotification,
  toNotifeeNotification,
} from './notifeeNotification';

const BACKGROUND_FETCH_CONFIG = {
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

let pressListener = null;
// Holds a press that arrives before the navigator has subscribed.
let pendingPress = null;
let reminderUpdate = Promise.resolve();

function emitPress(notifeeNotification) {
  const notification = fromNotifeeNotification(notifeeNotification);
  if (pressListener) {
    pressListener(notification);
  } else {
    pendingPress = notification;
  }
}

async function handleNotifeeEvent({type, detail}) {
  if (type === EventType.PRESS) {
    emitPress(detail.notification);
  }
}

// Android reports a cold-start press as the initial notification, and can also
// report it as a background event; iOS reports it as a foreground event only.
async function emitLaunchPress() {
  const initial =
    Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
  const notification =
    pendingPress ?? (initial && fromNotifeeNotification(initial.notification));
  if (notification && pressListener) {
    pendingPress = null;
    pressListener(notification);
  }
}

function toPermission({authorizationStatus}) {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED
    ? 'granted'
    : 'denied';
}

function createReminderTrigger(reminder) {
  return notifee.createTriggerNotification(toNotifeeNotification(reminder), {
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.timestamp,
    // An exact alarm is silently dropped without SCHEDULE_EXACT_ALARM.
    alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
}

async function replaceReminderTriggers(reminders) {
  await notifee.cancelTriggerNotifications();
  // Notifee rejects a timestamp in the past.
  const futureReminders = reminders.filter(
    reminder => reminder.timestamp > Date.now(),
  );
  await Promise.all(futureReminders.map(createReminderTrigger));
}

/** The PushService of the phone app. */
export const push = {
  /** Creates the Android channels and resolves the installation id. */
  async register() {
    await notifee.createChannels(ANDROID_CHANNELS);
    return getInstallationId();
  },

  async unregister() {
    pendingPress = null;
    // A replacement in progress would schedule its reminders afterwards.
    await Promise.allSettled([reminderUpdate]);
    await notifee.cancelAllNotifications();
    await notifee.setBadgeCount(0);
  },

  getPermission: () => notifee.getNotificationSettings().then(toPermission),

  requestPermission: () => notifee.requestPermission().then(toPermission),

  onMessage: subscribeToPushes,

  display: notification =>
    notifee.displayNotification(toNotifeeNotification(notification)),

  onPress(listener) {
    pressListener = listener;
    emitLaunchPress();
    return () => {
      pressListener = null;
    };
  },

  /** Replaces every scheduled reminder with `reminders`. */
  scheduleReminders(reminders) {
    // Overlapping replacements would keep the triggers of both.
    const replace = () => replaceReminderTriggers(reminders);
    reminderUpdate = reminderUpdate.then(replace, replace);
    return reminderUpdate;
  },

  setBadgeCount: count => notifee.setBadgeCount(count),
};

/**
 * Registers the handlers that run without a mounted app. The entry point calls
 * this once; `deliverPushes` runs on every background fetch.
 */
export function registerPushBackgroundHandlers(deliverPushes) {
  async function runBackgroundFetch(taskId) {
    // Unacknowledged pushes stay on the server, so the next fetch is the retry.
    await Promise.allSettled([deliverPushes()]);
    BackgroundFetch.finish(taskId);
  }

  notifee.onForegroundEvent(handleNotifeeEvent);
  notifee.onBackgroundEvent(handleNotifeeEvent);
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? BackgroundFetch.finish(taskId) : runBackgroundFetch(taskId),
  );
  // Rejects when the user has turned background refresh off; foreground
  // delivery does not depend on it.
  BackgroundFetch.configure(
    BACKGROUND_FETCH_CONFIG,
    runBackgroundFetch,
    BackgroundFetch.finish,
  ).catch(() => {});
}
