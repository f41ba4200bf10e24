import {useQueryClient} from '@tanstack/react-query';
import {usePlatform} from '../context/PlatformContext';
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

function describeParticipation({isJoined, waitlistPosition}) {
  if (isJoined) {
    return 'Added to Going, in Favorites.';
  }
  return waitlistPosition
    ? `You’re ${formatOrdinal(waitlistPosition)} in line. We’ll tell you if a spot opens.`
    : 'You’re off the list.';
}

function useParticipationMutation(eventId, mutationFn) {
  const queryClient = useQueryClient();
  const {haptics} = usePlatform();
  return useApiMutation({
    mutationFn,
    onSuccess: participation => {
      updateCachedEvent(queryClient, eventId, participation);
      haptics.trigger(participation.isJoined ? 'success' : 'selection');
      showToast(describeParticipation(participation), {type: 'success'});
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
