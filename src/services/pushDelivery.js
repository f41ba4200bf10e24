import {buildReminders} from '../utils/reminders';
import {apiClient, configureApiClient} from './apiClient';
import {
  acknowledgePush,
  fetchDuePushes,
  fetchReminderEvents,
  fetchUnreadCount,
} from './notificationService';
import {getTokens} from './tokenStore';
import {subscribeToUserStream} from './userStream';

// The server repeats a push until it is acknowledged, on the stream and in polls.
const displayedPushIds = new Set();

/** Calls `listener` with each due push; polls while the stream is down. */
export function subscribeToPushes(listener) {
  return subscribeToUserStream({
    onNotification: listener,
    onPoll: async () => {
      const pushes = await fetchDuePushes().catch(() => []);
      pushes.forEach(notification => listener(notification));
    },
  });
}

/** Displays `notification` unless it has been displayed, and acknowledges it. */
export async function deliverPush(push, notification) {
  if (!displayedPushIds.has(notification.id)) {
    displayedPushIds.add(notification.id);
    try {
      await push.display(notification);
    } catch (error) {
      displayedPushIds.delete(notification.id);
      throw error;
    }
  }
  await acknowledgePush(notification.id);
}

/** The work of one background fetch, which can run without a mounted app. */
export async function deliverBackgroundPushes(platform) {
  if (!apiClient.defaults.baseURL) {
    configureApiClient(platform);
  }
  if (!(await getTokens())) {
    return;
  }
  const {push} = platform;
  const pushes = await fetchDuePushes();
  await Promise.all(
    pushes.map(notification => deliverPush(push, notification)),
  );
  // A cancelled or moved event must lose its reminders while the app is closed.
  const events = await fetchReminderEvents();
  await push.scheduleReminders(buildReminders(events, Date.now()));
  await push.setBadgeCount(await fetchUnreadCount());
}
