import {dehydrate, QueryClient} from '@tanstack/react-query';
import {serializeCache} from '../../src/services/queryPersistence';

function getStoredQueries(fillCache) {
  const queryClient = new QueryClient();
  fillCache(queryClient);
  const json = serializeCache({clientState: dehydrate(queryClient)});
  queryClient.clear();
  return JSON.parse(json).clientState.queries;
}

function addEvents(queryClient, count) {
  for (let index = 1; index <= count; index += 1) {
    queryClient.setQueryData(['events', index], {}, {updatedAt: index});
  }
}

test('stores only the 80 most recent queries', () => {
  const queries = getStoredQueries(queryClient => addEvents(queryClient, 100));

  expect(queries).toHaveLength(80);
  expect(queries.at(-1).queryKey).toEqual(['events', 21]);
});

test('stores the first three pages of a list', () => {
  const [query] = getStoredQueries(queryClient =>
    queryClient.setQueryData(['events'], {
      pages: [1, 2, 3, 4],
      pageParams: [null, 'b', 'c', 'd'],
    }),
  );

  expect(query.state.data).toEqual({
    pages: [1, 2, 3],
    pageParams: [null, 'b', 'c'],
  });
});
