import {useQueryClient} from '@tanstack/react-query';
import {useAuth} from '../context/AuthContext';
import {usePreference} from '../context/PreferencesContext';
import {EVENT_RELATION_SCOPE, removeCachedCard} from '../services/eventCache';
import {deleteAllSkips, setSkipped} from '../services/eventService';
import {CARD_STACK_KEY} from '../services/queryKeys';
import {useApiMutation} from './useApiMutation';

const NO_IDS = [];
const MAX_LOCAL_SKIP_COUNT = 500;

/** A user's skips are on the server, and a guest's in `localSkipIds`. */
export function useSkips() {
  const queryClient = useQueryClient();
  const isGuest = useAuth().user === null;
  const [localSkipIds, setLocalSkipIds] = usePreference('skippedIds', NO_IDS);

  const skipMutation = useApiMutation({
    mutationFn: ({eventId, isSkipped}) => setSkipped(eventId, isSkipped),
    scope: EVENT_RELATION_SCOPE,
    offlineMessage: 'Connect to change the events you skipped.',
  });
  const clearMutation = useApiMutation({
    mutationFn: deleteAllSkips,
    scope: EVENT_RELATION_SCOPE,
    onSuccess: () => queryClient.invalidateQueries({queryKey: CARD_STACK_KEY}),
    offlineMessage: 'Connect to see skipped events again.',
  });

  async function addSkip(eventId) {
    if (isGuest) {
      setLocalSkipIds(ids => [eventId, ...ids].slice(0, MAX_LOCAL_SKIP_COUNT));
    } else {
      await skipMutation.mutateAsync({eventId, isSkipped: true});
      removeCachedCard(queryClient, CARD_STACK_KEY, eventId);
    }
  }

  async function removeSkip(eventId) {
    if (!isGuest) {
      await skipMutation.mutateAsync({eventId, isSkipped: false});
    }
    setLocalSkipIds(ids => ids.filter(id => id !== eventId));
  }

  async function clearSkips() {
    if (!isGuest) {
      await clearMutation.mutateAsync();
    }
    setLocalSkipIds(NO_IDS);
  }

  return {
    localSkipIds,
    addSkip,
    removeSkip,
    clearSkips,
    isClearing: clearMutation.isPending,
  };
}
