import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useAuth} from '../context/AuthContext';
import {usePlatform} from '../context/PlatformContext';
import {
  fetchReminderEvents,
  savePushToken,
} from '../services/notificationService';
import {deliverPush} from '../services/pushDelivery';
import {
  COINS_KEY,
  CURRENT_USER_KEY,
  DRAWS_KEY,
  EVENT_DETAILS_KEY,
  EVENTS_KEY,
  invalidateKeys,
  MANAGED_EVENTS_KEY,
  NOTIFICATIONS_KEY,
  ORGANIZER_EVENTS_KEY,
  ORGANIZERS_KEY,
  REVIEWS_KEY,
} from '../services/queryKeys';
import {buildReminders} from '../utils/reminders';

/** The queries that a push of each type makes stale. */
const STALE_KEYS_BY_TYPE = {
  new_event: [ORGANIZER_EVENTS_KEY],
  draw_result: [DRAWS_KEY, COINS_KEY, MANAGED_EVENTS_KEY, CURRENT_USER_KEY],
  event_status: [EVENTS_KEY, MANAGED_EVENTS_KEY],
  announcement: [EVENT_DETAILS_KEY],
  moderation: [REVIEWS_KEY, MANAGED_EVENTS_KEY, ORGANIZERS_KEY, DRAWS_KEY],
};

/** A query, so that it is repeated on reconnect and on return to the app. */
export function usePushRegistration() {
  const {push} = usePlatform();
  useQuery({
    queryKey: ['pushToken'],
    queryFn: async () => {
      const pushToken = await push.register();
      await savePushToken(pushToken);
      return pushToken;
    },
    meta: {persist: false},
  });
}

export function usePushDelivery() {
  const {push} = usePlatform();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      push.onMessage(notification => {
        const staleKeys = STALE_KEYS_BY_TYPE[notification.type] ?? [];
        invalidateKeys(queryClient, [NOTIFICATIONS_KEY, ...staleKeys]);
        // The server repeats an unacknowledged push, which is the retry.
        deliverPush(push, notification).catch(() => {});
      }),
    [push, queryClient],
  );
}

/** Keeps the device's reminders equal to those of the Going list. */
export function useReminderSchedule() {
  const {push} = usePlatform();
  const isEnabled = useAuth().user.notifyPrefs.reminders;
  const {data: events, dataUpdatedAt} = useQuery({
    queryKey: [...EVENTS_KEY, 'reminders'],
    queryFn: fetchReminderEvents,
    enabled: isEnabled,
    meta: {persist: false},
  });

  // Runs after every refetch, because the permission may have been granted since.
  useEffect(() => {
    if (!isEnabled) {
      push.scheduleReminders([]);
    } else if (events) {
      push.scheduleReminders(buildReminders(events, Date.now()));
    }
  }, [push, isEnabled, events, dataUpdatedAt]);
}
