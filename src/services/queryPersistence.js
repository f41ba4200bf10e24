import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {CACHE_MAX_AGE_MS} from './queryClient';

// Increment when a response shape changes; an older cache is then refetched.
const CACHE_FORMAT_VERSION = '1';

// Android cannot read back a stored value over 2 MB, so the cache is bounded.
const MAX_QUERY_COUNT = 80;
const MAX_PAGE_COUNT = 3;

function truncatePages(query) {
  const {pages, pageParams} = query.state.data ?? {};
  if (!pages) {
    return query;
  }
  const data = {
    pages: pages.slice(0, MAX_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_PAGE_COUNT),
  };
  return {...query, state: {...query.state, data}};
}

/** A query whose last refetch failed is stored as its last good data. */
function removeError(query) {
  return {...query, state: {...query.state, status: 'success', error: null}};
}

export function serializeCache(persistedClient) {
  const queries = [...persistedClient.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MAX_QUERY_COUNT)
    .map(truncatePages)
    .map(removeError);
  return JSON.stringify({
    ...persistedClient,
    clientState: {mutations: [], queries},
  });
}

export function createPersistOptions() {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'queryCache',
      serialize: serializeCache,
    }),
    maxAge: CACHE_MAX_AGE_MS,
    buster: CACHE_FORMAT_VERSION,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.state.data !== undefined && query.meta?.persist !== false,
    },
  };
}
