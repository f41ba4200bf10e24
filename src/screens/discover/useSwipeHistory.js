import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useSetFavorite} from '../../hooks/useFavorites';
import {useSkips} from '../../hooks/useSkips';
import {prependCachedCard} from '../../services/eventCache';

/** The mutations report their own errors, so only the outcome matters here. */
function resolveSuccess(promise) {
  return promise.then(
    () => true,
    () => false,
  );
}

/**
 * Saves and undoes the swipes on the feed with `feedKey`. A swipe is
 * `{event, isSave}`, and it hides its card from the moment that it is made.
 */
export function useSwipeHistory(feedKey) {
  const queryClient = useQueryClient();
  const favoriteMutation = useSetFavorite();
  const skips = useSkips();
  const [swipes, setSwipes] = useState([]);
  const [isUndoing, setIsUndoing] = useState(false);

  function setFavorite(event, isFavorite) {
    return favoriteMutation.mutateAsync({eventId: event.id, isFavorite});
  }

  function removeSwipe(swipe) {
    setSwipes(current => current.filter(other => other !== swipe));
  }

  /** Resolves false if the swipe was not saved; its card is then back. */
  async function addSwipe(swipe) {
    const {event, isSave} = swipe;
    setSwipes(current => [...current, swipe]);
    const isSaved = await resolveSuccess(
      isSave ? setFavorite(event, true) : skips.addSkip(event.id),
    );
    if (!isSaved) {
      removeSwipe(swipe);
    }
    return isSaved;
  }

  /** Resolves the undone swipe, whose card is then on top, or null. */
  async function undoSwipe() {
    const swipe = swipes[swipes.length - 1];
    const {event, isSave} = swipe;
    setIsUndoing(true);
    const isUndone = await resolveSuccess(
      isSave ? setFavorite(event, false) : skips.removeSkip(event.id),
    );
    setIsUndoing(false);
    if (!isUndone) {
      return null;
    }
    prependCachedCard(queryClient, feedKey, event);
    removeSwipe(swipe);
    return swipe;
  }

  async function restoreSkipped() {
    if (await resolveSuccess(skips.clearSkips())) {
      setSwipes(current => current.filter(swipe => swipe.isSave));
    }
  }

  return {
    hiddenIds: new Set([
      ...skips.localSkipIds,
      ...swipes.map(swipe => swipe.event.id),
    ]),
    hasSwipes: swipes.length > 0,
    localSkipIds: skips.localSkipIds,
    canUndo: swipes.length > 0 && !isUndoing,
    isRestoring: skips.isClearing,
    addSwipe,
    undoSwipe,
    restoreSkipped,
  };
}
