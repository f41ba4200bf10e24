import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useAuth} from '../context/AuthContext';
import {findCachedCard} from '../services/eventCache';
import {fetchEvent, recordView} from '../services/eventService';
import {getEventKey} from '../services/queryKeys';

function buildPlaceholder(card) {
  return card && {...card, images: [card.coverUrl], announcements: []};
}

/** While the detail loads, `data` is built from the card that was tapped. */
export function useEvent(eventId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getEventKey(eventId),
    queryFn: ({signal}) => fetchEvent(eventId, {signal}),
    placeholderData: () =>
      buildPlaceholder(findCachedCard(queryClient, eventId)),
    // Seats and announcements change often, so each opening refetches.
    staleTime: 0,
  });
}

export function useRecordEventView(eventId) {
  const userId = useAuth().user?.id;
  useEffect(() => {
    if (userId) {
      // An uncounted view is nothing that the user could act on.
      Promise.allSettled([recordView(eventId)]);
    }
  }, [eventId, userId]);
}
