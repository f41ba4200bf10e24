/**
 * A PushService for tests. `emitMessage` and `emitPress` play the server and
 * the user; `state` records what the app asked the device to do.
 */
export function createScriptedPush({
  permission = 'granted',
  launchNotification = null,
} = {}) {
  const messageListeners = new Set();
  const pressListeners = new Set();
  const state = {displayed: [], reminders: [], badgeCount: 0};
  let pendingPress = launchNotification;

  return {
    state,
    emitMessage: notification =>
      messageListeners.forEach(listener => listener(notification)),
    emitPress: notification =>
      pressListeners.forEach(listener => listener(notification)),

    register: async () => '3f0c1c52-6f0b-4d0e-9a53-0c6f5d1f7b11',
    async unregister() {
      Object.assign(state, {displayed: [], reminders: [], badgeCount: 0});
    },
    getPermission: async () => permission,
    requestPermission: async () => permission,
    onMessage(listener) {
      messageListeners.add(listener);
      return () => messageListeners.delete(listener);
    },
    async display(notification) {
      if (permission === 'granted') {
        state.displayed.push(notification);
      }
    },
    onPress(listener) {
      pressListeners.add(listener);
      if (pendingPress) {
        listener(pendingPress);
        pendingPress = null;
      }
      return () => pressListeners.delete(listener);
    },
    async scheduleReminders(reminders) {
      state.reminders = reminders;
    },
    async setBadgeCount(count) {
      state.badgeCount = count;
    },
  };
}
