import {useQueryClient} from '@tanstack/react-query';
import {
  fetchFollowedOrganizers,
  setFollowing,
} from '../services/communityService';
import {
  EVENT_DETAILS_KEY,
  FOLLOWS_KEY,
  invalidateKeys,
  ORGANIZERS_KEY,
} from '../services/queryKeys';
import {useApiMutation} from './useApiMutation';
import {usePagedQuery} from './usePagedQuery';

const FOLLOW_KEYS = [ORGANIZERS_KEY, EVENT_DETAILS_KEY, FOLLOWS_KEY];

export function useFollowedOrganizers() {
  return usePagedQuery({
    queryKey: FOLLOWS_KEY,
    fetchPage: fetchFollowedOrganizers,
  });
}

/** `isFollowing` is optimistic: the requested value until the refetch ends. */
export function useFollow(organizer) {
  const queryClient = useQueryClient();
  const mutation = useApiMutation({
    mutationFn: isFollowing => setFollowing(organizer.id, isFollowing),
    // Quick toggles reach the server in order.
    scope: {id: `follow:${organizer.id}`},
    onSuccess: () => invalidateKeys(queryClient, FOLLOW_KEYS),
  });
  return {
    isFollowing: mutation.isPending
      ? mutation.variables
      : organizer.isFollowing,
    setIsFollowing: mutation.mutate,
  };
}
