import {QueryClient} from '@tanstack/react-query';
import {updateCachedEvent} from '../../src/services/eventCache';
import {getEventKey, SAVED_EVENTS_KEY} from '../../src/services/queryKeys';

function createCache() {
  const queryClient = new QueryClient({
    defaultOptions: {queries: {gcTime: Infinity}},
  });
  const pages = [{items: [{id: 'a'}]}, {items: [{id: 'b'}]}];
  queryClient.setQueryData(SAVED_EVENTS_KEY, {pages}, {updatedAt: 1000});
  queryClient.setQueryData(getEventKey('b'), {id: 'b'});
  return queryClient;
}

test('changes the detail and the card of one event', () => {
  const queryClient = createCache();

  updateCachedEvent(queryClient, 'b', {isJoined: true});

  expect(queryClient.getQueryData(getEventKey('b')).isJoined).toBe(true);
  expect(queryClient.getQueryData(SAVED_EVENTS_KEY).pages).toEqual([
    {items: [{id: 'a'}]},
    {items: [{id: 'b', isJoined: true}]},
  ]);
});

test('leaves an invalidated list due for a refetch', async () => {
  const queryClient = createCache();
  await queryClient.invalidateQueries({queryKey: SAVED_EVENTS_KEY});

  updateCachedEvent(queryClient, 'b', {isJoined: true});

  expect(queryClient.getQueryState(SAVED_EVENTS_KEY)).toMatchObject({
    isInvalidated: true,
    dataUpdatedAt: 1000,
  });
});
