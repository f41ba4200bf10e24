import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useAuth} from '../context/AuthContext';
import {usePlatform} from '../context/PlatformContext';
import {
  fetchReminderEvents,
  savePushToken,
} from '../services/notificationService';
import {deliverPush} from '../services/pushDelivery';
import {CURRENT_USER_KEY} from '../services/queryClient';
import {buildReminders} from '../utils/reminders';
import {NOTIFICATIONS_KEY} from './useNotifications';

/** The queries that a push of each type makes stale. */
const STALE_KEYS_BY_TYPE = {
  new_event: [['events', 'organizer']],
  draw_result: [['draws'], ['coins'], ['managedEvents'], CURRENT_USER_KEY],
  event_status: [['events'], ['managedEvents']],
  announcement: [['events', 'detail']],
  moderation: [['reviews'], ['managedEvents']],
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
        [NOTIFICATIONS_KEY, ...staleKeys].forEach(queryKey =>
          queryClient.invalidateQueries({queryKey}),
        );
        // The server repeats an unacknowledged push, which is the retry.
        deliverPush(push, notification).catch(() => {});
      }),
    [push, queryClient],
  );
}

/** Keeps the device's reminders equal to those of the Going list. */
export function useReminderSchedule() {
  const {push} = usePlatform();
  const isEnabled = useAuth().user?.notifyPrefs.reminders;
  const {data: events, dataUpdatedAt} = useQuery({
    queryKey: ['events', 'reminders'],
    queryFn: fetchReminderEvents,
    enabled: isEnabled === true,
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
