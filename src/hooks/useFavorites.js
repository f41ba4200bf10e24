import {useQueryClient} from '@tanstack/react-query';
import {EVENT_RELATION_SCOPE, updateCachedEvent} from '../services/eventCache';
import {fetchSavedEvents, setFavorite} from '../services/eventService';
import {getEventKey, SAVED_EVENTS_KEY} from '../services/queryKeys';
import {useApiMutation} from './useApiMutation';
import {usePagedQuery} from './usePagedQuery';

export function useSavedEvents() {
  return usePagedQuery({
    queryKey: SAVED_EVENTS_KEY,
    fetchPage: fetchSavedEvents,
    refetchOnMount: 'always',
  });
}

/** An optimistic mutation of `{eventId, isFavorite}`. */
export function useSetFavorite() {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: ({eventId, isFavorite}) => setFavorite(eventId, isFavorite),
    scope: EVENT_RELATION_SCOPE,
    onMutate: ({eventId, isFavorite}) =>
      updateCachedEvent(queryClient, eventId, {isFavorite}),
    onSuccess: (favoriteState, {eventId}) => {
      updateCachedEvent(queryClient, eventId, favoriteState);
      // Replaces a fetch in flight, whose response could predate the change.
      queryClient.invalidateQueries({queryKey: getEventKey(eventId)});
    },
    onError: (error, {eventId, isFavorite}) =>
      updateCachedEvent(queryClient, eventId, {isFavorite: !isFavorite}),
    invalidates: [SAVED_EVENTS_KEY],
    offlineMessage: 'Connect to change your favorites.',
  });
}
