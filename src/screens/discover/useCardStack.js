import {useEffect} from 'react';
import {useAuth} from '../../context/AuthContext';
import {usePlatform} from '../../context/PlatformContext';
import {useEventFeed} from '../../hooks/useEventFeed';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useNow} from '../../hooks/useNow';
import {useRequireSignIn} from '../../hooks/useRequireSignIn';
import {hasEnded} from '../../utils/eventTime';
import {
  SAVE_DIRECTION,
  SKIP_DIRECTION,
  useSwipeGesture,
} from './useSwipeGesture';
import {useSwipeHistory} from './useSwipeHistory';

const PREFETCHED_CARD_COUNT = 6;

/** Keeps the next page and the next covers loaded ahead of the swipes. */
function useCardPrefetch(query, cards) {
  const {prefetchImages} = usePlatform();
  const isOnline = useIsOnline();
  const {fetchNextPage, hasNextPage, isFetching, isError} = query;
  const needsNextPage =
    cards.length < PREFETCHED_CARD_COUNT && hasNextPage && isOnline;
  const coverUrls = cards
    .slice(0, PREFETCHED_CARD_COUNT)
    .map(event => event.coverUrl)
    .join(' ');

  useEffect(() => {
    if (needsNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [needsNextPage, isFetching, isError, fetchNextPage, query.data]);

  useEffect(() => {
    if (coverUrls) {
      prefetchImages(coverUrls.split(' '));
    }
  }, [coverUrls, prefetchImages]);
}

/** Connects the feed, the swipe history and the gesture. */
export function useCardStack() {
  const {haptics} = usePlatform();
  const isGuest = useAuth().user === null;
  const requireSignIn = useRequireSignIn();
  const now = useNow();
  const {query, queryKey} = useEventFeed({excludeInteracted: true});
  const history = useSwipeHistory(queryKey);
  const events = query.data ?? [];
  const cards = events.filter(
    event =>
      !history.hiddenIds.has(event.id) &&
      !event.isFavorite &&
      !event.isJoined &&
      !hasEnded(event, now),
  );
  const swipeGesture = useSwipeGesture(cards[0]?.id, handleSwipe);
  useCardPrefetch(query, cards);

  async function handleSwipe(eventId, direction) {
    const swipe = {
      event: cards.find(event => event.id === eventId),
      isSave: direction === SAVE_DIRECTION,
    };
    haptics.trigger('impact');
    if (isGuest && swipe.isSave) {
      swipeGesture.returnCard(eventId, direction);
      requireSignIn(() => history.addSwipe(swipe));
    } else if (!(await history.addSwipe(swipe))) {
      swipeGesture.returnCard(eventId, direction);
    }
  }

  async function undoSwipe() {
    const swipe = await history.undoSwipe();
    if (swipe) {
      const direction = swipe.isSave ? SAVE_DIRECTION : SKIP_DIRECTION;
      swipeGesture.returnCard(swipe.event.id, direction);
    }
  }

  function restoreSkipped() {
    swipeGesture.resetMotion();
    history.restoreSkipped();
  }

  return {
    query,
    cards,
    swipeGesture,
    hasSwipes: history.hasSwipes,
    hasHiddenCards: events.length > cards.length,
    hasLocalSkips: events.some(({id}) => history.localSkipIds.includes(id)),
    canUndo: history.canUndo,
    isRestoring: history.isRestoring,
    undoSwipe,
    restoreSkipped,
  };
}
