import {
  keepPreviousData,
  useIsMutating,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {useLocation} from '../context/LocationContext';
import {fetchEvents, fetchFeedSuggestion} from '../services/eventService';
import {CARD_STACK_KEY, EVENTS_KEY, FEED_KEY} from '../services/queryKeys';
import {MAX_RADIUS_KM} from '../utils/filters';
import {useFilters} from './useFilters';
import {useIsOnline} from './useIsOnline';
import {usePagedQuery} from './usePagedQuery';

function useFeedParams(excludeInteracted) {
  const {filters, filterParams} = useFilters();
  return {...filterParams, radius: filters.radiusKm, excludeInteracted};
}

/** The feed's key omits the position, so that a cold start finds its cache. */
export function useFeedRefetchOnMove() {
  const queryClient = useQueryClient();
  const {position} = useLocation();
  const previousPositionRef = useRef(position);

  useEffect(() => {
    const previousPosition = previousPositionRef.current;
    previousPositionRef.current = position;
    if (previousPosition && previousPosition !== position) {
      // Invalidation alone would let a first fetch for the old position finish.
      queryClient.cancelQueries({queryKey: FEED_KEY});
      queryClient.invalidateQueries({queryKey: FEED_KEY});
    }
  }, [position, queryClient]);
}

/** The filtered nearby events. The result also holds its `queryKey`. */
export function useEventFeed({excludeInteracted}) {
  const {position, areaName} = useLocation();
  const params = useFeedParams(excludeInteracted);
  const keyPrefix = excludeInteracted ? CARD_STACK_KEY : [...FEED_KEY, 'list'];
  const queryKey = [...keyPrefix, areaName, params];
  const query = usePagedQuery({
    queryKey,
    fetchPage: options => fetchEvents({...position, ...params, ...options}),
    // The stored copy can be recent and still lack the last swipes.
    refetchOnMount: 'always',
  });
  return {query, queryKey};
}

/** What to offer when the feed is empty. It waits for swipes being saved. */
export function useFeedSuggestion({excludeInteracted}) {
  const {position} = useLocation();
  const params = {...position, ...useFeedParams(excludeInteracted)};
  return useQuery({
    queryKey: [...EVENTS_KEY, 'suggestion', params],
    queryFn: ({signal}) => fetchFeedSuggestion({...params, signal}),
    enabled: useIsMutating() === 0,
    staleTime: 0,
    gcTime: 0,
    meta: {persist: false},
  });
}

/** Searches the widest radius, whatever the filters are. */
export function useEventSearch(searchText) {
  const {position} = useLocation();
  const isOnline = useIsOnline();
  const params = {...position, radius: MAX_RADIUS_KM, q: searchText};
  return usePagedQuery({
    queryKey: [...EVENTS_KEY, 'search', params],
    fetchPage: options => fetchEvents({...params, ...options}),
    // Offline, the previous results would never be replaced.
    placeholderData: isOnline ? keepPreviousData : undefined,
    meta: {persist: false},
  });
}
