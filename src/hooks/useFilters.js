import {usePreference} from '../context/PreferencesContext';
import {DEFAULT_FILTERS} from '../utils/filters';
import {getDeviceTimeZone} from '../utils/time';

/**
 * The `{radiusKm, date, categoryIds}` that Discover and Map share. They are
 * stored, so that a cold start finds the cached feed. `filterParams` holds the
 * query parameters that the feed and the pins have in common.
 */
export function useFilters() {
  const [filters, setFilters] = usePreference('filters', DEFAULT_FILTERS);

  return {
    filters,
    filterParams: {
      category: filters.categoryIds,
      date: filters.date,
      timeZone: getDeviceTimeZone(),
    },
    updateFilters: changes => setFilters(current => ({...current, ...changes})),
    clearFilters: () =>
      setFilters(({radiusKm}) => ({...DEFAULT_FILTERS, radiusKm})),
  };
}
