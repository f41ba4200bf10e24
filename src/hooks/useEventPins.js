import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {fetchEventPins} from '../services/mapService';
import {EVENTS_KEY} from '../services/queryKeys';
import {MINUTE_MS} from '../utils/time';
import {useFilters} from './useFilters';

/** Query the pins in `bounds` that match the filters shared with Discover. */
export function useEventPins(bounds) {
  const {filterParams} = useFilters();
  const params = {...bounds, ...filterParams};

  return useQuery({
    queryKey: [...EVENTS_KEY, 'pins', params],
    queryFn: ({signal}) => fetchEventPins(params, signal),
    // The markers stay on the map while the next bounds load.
    placeholderData: keepPreviousData,
    // Subscribing again on focus refetches stale pins.
    subscribed: useIsFocused(),
    gcTime: 10 * MINUTE_MS,
    meta: {persist: false},
  });
}
