import {useQueryClient} from '@tanstack/react-query';
import {AccessibilityInfo} from 'react-native';
import {usePlatform} from '../context/PlatformContext';
import {usePreference} from '../context/PreferencesContext';
import {updateCachedEvent} from '../services/eventCache';
import {
  fetchJoinedEvents,
  setJoined,
  setWaitlisted,
} from '../services/eventService';
import {EVENTS_KEY} from '../services/queryKeys';
import {formatOrdinal} from '../utils/format';
import {showToast} from '../utils/toast';
import {useApiMutation} from './useApiMutation';
import {usePagedQuery} from './usePagedQuery';

export function useJoinedEvents() {
  return usePagedQuery({
    queryKey: [...EVENTS_KEY, 'joined'],
    fetchPage: options =>
      fetchJoinedEvents({includeWaitlisted: true, ...options}),
    refetchOnMount: 'always',
  });
}

function announceParticipation({isJoined, waitlistPosition}) {
  if (isJoined) {
    // The action bar shows this, so a toast would only cover the page.
    AccessibilityInfo.announceForAccessibility('You’re going.');
    return;
  }
  const message = waitlistPosition
    ? `You’re ${formatOrdinal(waitlistPosition)} in line. We’ll tell you if a spot opens.`
    : 'You’re off the list.';
  showToast(message, {type: 'success'});
}

function useParticipationMutation(eventId, mutationFn) {
  const queryClient = useQueryClient();
  const {haptics, push} = usePlatform();
  const [needsOnboarding] = usePreference('needsOnboarding', false);
  return useApiMutation({
    mutationFn,
    onSuccess: async participation => {
      updateCachedEvent(queryClient, eventId, participation);
      haptics.trigger(participation.isJoined ? 'success' : 'selection');
      announceParticipation(participation);
      // Someone who signed up in order to join has not been asked yet, and
      // would miss this event's reminders.
      if (needsOnboarding) {
        await Promise.allSettled([push.requestPermission()]);
      }
    },
    invalidates: [EVENTS_KEY],
    offlineMessage: 'Connect to join or leave events.',
  });
}

/** `mutate(true)` joins the event, and `mutate(false)` leaves it. */
export function useSetJoined(eventId) {
  return useParticipationMutation(eventId, isJoined =>
    setJoined(eventId, isJoined),
  );
}

/** `mutate(true)` joins the waitlist, and `mutate(false)` leaves it. */
export function useSetWaitlisted(eventId) {
  return useParticipationMutation(eventId, isWaitlisted =>
    setWaitlisted(eventId, isWaitlisted),
  );
}
