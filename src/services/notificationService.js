import {apiClient} from './apiClient';

const MAX_PAGE_SIZE = 100;

export async function fetchNotifications({cursor, signal}) {
  const {data} = await apiClient.get('/me/notifications', {
    params: {cursor},
    signal,
  });
  return data;
}

export async function fetchUnreadCount() {
  const {data} = await apiClient.get('/me/notifications/unread-count');
  return data.unreadCount;
}

export async function markNotificationRead(notificationId) {
  await apiClient.post(`/me/notifications/${notificationId}/read`);
}

export async function markAllNotificationsRead() {
  await apiClient.post('/me/notifications/read');
}

export async function savePushToken(pushToken) {
  await apiClient.put('/me/push-token', {pushToken});
}

export async function fetchDuePushes() {
  const {data} = await apiClient.get('/me/pushes');
  return data.items;
}

export async function acknowledgePush(notificationId) {
  await apiClient.post(`/me/pushes/${notificationId}/acknowledgement`);
}

/** The first page holds the soonest events, and so the soonest reminders. */
export async function fetchReminderEvents() {
  const {data} = await apiClient.get('/me/participations', {
    params: {limit: MAX_PAGE_SIZE},
  });
  return data.items.filter(event => event.reminderTimes.length > 0);
}
