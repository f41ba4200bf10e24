import {EVENTS_KEY, getEventKey} from './queryKeys';

/** Mutations in this scope run in order, so an undo never passes its swipe. */
export const EVENT_RELATION_SCOPE = {id: 'eventRelation'};

function updateCachedLists(queryClient, queryKey, updateItems) {
  updateCachedData(queryClient, queryKey, data => {
    const pages = data?.pages?.map((page, pageIndex) => ({
      ...page,
      items: updateItems(page.items, pageIndex),
    }));
    return pages && {...data, pages};
  });
}

/** A local change keeps the fetch time, and so does not postpone a refetch. */
function updateCachedData(queryClient, queryKey, updateData) {
  for (const query of queryClient.getQueryCache().findAll({queryKey})) {
    const {dataUpdatedAt, isInvalidated} = query.state;
    queryClient.setQueryData(query.queryKey, updateData, {
      updatedAt: dataUpdatedAt,
    });
    if (isInvalidated) {
      query.invalidate();
    }
  }
}

/** Apply `changes` to the event's detail and to its card in every list. */
export function updateCachedEvent(queryClient, eventId, changes) {
  updateCachedData(
    queryClient,
    getEventKey(eventId),
    event => event && {...event, ...changes},
  );
  updateCachedLists(queryClient, EVENTS_KEY, items =>
    items.map(item => (item.id === eventId ? {...item, ...changes} : item)),
  );
}

export function findCachedCard(queryClient, eventId) {
  return queryClient
    .getQueriesData({queryKey: EVENTS_KEY})
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.items)
    .find(item => item.id === eventId);
}

export function removeCachedCard(queryClient, queryKey, eventId) {
  updateCachedLists(queryClient, queryKey, items =>
    items.filter(item => item.id !== eventId),
  );
}

export function prependCachedCard(queryClient, queryKey, event) {
  removeCachedCard(queryClient, queryKey, event.id);
  updateCachedLists(queryClient, queryKey, (items, pageIndex) =>
    pageIndex === 0 ? [event, ...items] : items,
  );
}
