// The keys that more than one module reads or invalidates. Invalidating a key
// also invalidates every key that starts with it.

export const CURRENT_USER_KEY = ['me'];

/** Every event card, pin and detail, as participants see them. */
export const EVENTS_KEY = ['events'];
export const EVENT_DETAILS_KEY = [...EVENTS_KEY, 'detail'];
export const FEED_KEY = [...EVENTS_KEY, 'feed'];
export const CARD_STACK_KEY = [...FEED_KEY, 'cards'];
export const SAVED_EVENTS_KEY = [...EVENTS_KEY, 'saved'];
export const ORGANIZER_EVENTS_KEY = [...EVENTS_KEY, 'organizer'];

/** The user's own events, as their organizer sees them. */
export const MANAGED_EVENTS_KEY = ['managedEvents'];
export const PARTICIPANTS_KEY = [...MANAGED_EVENTS_KEY, 'participants'];

export const BLOCKS_KEY = ['blocks'];
export const CHALLENGES_KEY = ['challenges'];
export const COINS_KEY = ['coins'];
export const DRAWS_KEY = ['draws'];
export const FOLLOWS_KEY = ['follows'];
export const MODERATION_KEY = ['moderation'];
export const NOTIFICATIONS_KEY = ['notifications'];
export const ORGANIZERS_KEY = ['organizers'];
export const REVIEWS_KEY = ['reviews'];

export function getEventKey(eventId) {
  return [...EVENT_DETAILS_KEY, eventId];
}

export function getManagedEventKey(eventId) {
  return [...MANAGED_EVENTS_KEY, 'detail', eventId];
}

/** Resolves when the active queries under `queryKeys` have been refetched. */
export function invalidateKeys(queryClient, queryKeys) {
  return Promise.all(
    queryKeys.map(queryKey => queryClient.invalidateQueries({queryKey})),
  );
}
