import {QueryClient} from '@tanstack/react-query';

export const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

function shouldRetryQuery(failureCount, error) {
  const isClientError = error.status >= 400 && error.status < 500;
  return failureCount < 1 && !isClientError;
}

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30 * 1000,
        gcTime: CACHE_MAX_AGE_MS,
        retry: shouldRetryQuery,
        refetchOnReconnect: 'always',
      },
      // The default would queue a mutation offline and replay it much later.
      mutations: {networkMode: 'always'},
    },
  });
}
