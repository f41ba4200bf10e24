import {usePreference} from '../context/PreferencesContext';

const NO_SEARCHES = [];
const MAX_SEARCH_COUNT = 8;

function omitSearch(searches, searchText) {
  return searches.filter(
    search => search.toLowerCase() !== searchText.toLowerCase(),
  );
}

export function useRecentSearches() {
  const [searches, setSearches] = usePreference('recentSearches', NO_SEARCHES);
  return {
    searches,
    addSearch: searchText =>
      setSearches(current =>
        [searchText, ...omitSearch(current, searchText)].slice(
          0,
          MAX_SEARCH_COUNT,
        ),
      ),
    removeSearch: searchText =>
      setSearches(current => omitSearch(current, searchText)),
    clearSearches: () => setSearches(NO_SEARCHES),
  };
}
