import {openEventStream} from './eventStream';

const subscribers = new Set();
let closeStream = null;

function createDispatcher(handlerName) {
  return data =>
    subscribers.forEach(subscriber => subscriber[handlerName]?.(data));
}

/**
 * Subscribes to the signed-in user's stream. All subscribers share one connection,
 * which closes when the last one unsubscribes.
 *
 * @param {object} subscriber
 * @param {(notification: object) => void} [subscriber.onNotification] Receives each
 *   unacknowledged push, once per connection.
 * @param {(totals: object) => void} [subscriber.onDrawTotals] Receives
 *   `{drawId, totalEntries, status}` for the draws that the user entered.
 * @param {() => void} [subscriber.onPoll] See `openEventStream`.
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToUserStream(subscriber) {
  subscribers.add(subscriber);
  closeStream ??= openEventStream({
    path: '/me/stream',
    listeners: {
      message: createDispatcher('onDrawTotals'),
      notification: createDispatcher('onNotification'),
    },
    onPoll: createDispatcher('onPoll'),
  });

  return function unsubscribe() {
    subscribers.delete(subscriber);
    if (subscribers.size === 0) {
      closeStream?.();
      closeStream = null;
    }
  };
}
