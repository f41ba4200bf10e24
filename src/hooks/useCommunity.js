import {useQuery, useQueryClient} from '@tanstack/react-query';
import {usePlatform} from '../context/PlatformContext';
import {
  blockUser,
  createReport,
  fetchBlockedUsers,
  fetchFollowedOrganizers,
  fetchOrganizerEvents,
  fetchOrganizerProfile,
  setFollowing,
  unblockUser,
} from '../services/communityService';
import {showToast} from '../utils/toast';
import {useApiMutation} from './useApiMutation';
import {usePagedQuery} from './usePagedQuery';

const FOLLOW_KEYS = [['organizers'], ['events', 'detail'], ['follows']];
const BLOCK_KEYS = [
  ['blocks'],
  ['organizers'],
  ['events'],
  ['reviews'],
  ['follows'],
];

export function useOrganizerProfile(organizerId) {
  return useQuery({
    queryKey: ['organizers', organizerId],
    queryFn: () => fetchOrganizerProfile(organizerId),
  });
}

export function useOrganizerEvents(organizerId) {
  return usePagedQuery({
    queryKey: ['events', 'organizer', organizerId],
    fetchPage: page => fetchOrganizerEvents(organizerId, page),
  });
}

/** Return a function that refetches everything on an organizer's profile. */
export function useRefreshOrganizer(organizerId) {
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries({
      predicate: ({queryKey}) => queryKey.includes(organizerId),
    });
}

export function useShareOrganizer({displayName, shareUrl}) {
  const {share} = usePlatform();
  const message = `${displayName} on Hereabouts`;
  return () =>
    share
      .shareLink({title: message, message, url: shareUrl})
      .catch(() =>
        showToast('Sharing didn’t work. Try again.', {type: 'error'}),
      );
}

export function useFollowedOrganizers() {
  return usePagedQuery({
    queryKey: ['follows'],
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
    onSuccess: () =>
      Promise.all(
        FOLLOW_KEYS.map(queryKey => queryClient.invalidateQueries({queryKey})),
      ),
  });
  return {
    isFollowing: mutation.isPending
      ? mutation.variables
      : organizer.isFollowing,
    setIsFollowing: mutation.mutate,
  };
}

export function useBlockedUsers() {
  return usePagedQuery({queryKey: ['blocks'], fetchPage: fetchBlockedUsers});
}

export function useBlockUser({onSuccess}) {
  return useApiMutation({
    mutationFn: blockUser,
    invalidates: BLOCK_KEYS,
    successMessage: 'Blocked. You can undo this in your profile.',
    onSuccess,
  });
}

export function useUnblockUser() {
  return useApiMutation({
    mutationFn: unblockUser,
    invalidates: BLOCK_KEYS,
    successMessage: 'Unblocked',
  });
}

export function useCreateReport() {
  return useApiMutation({
    mutationFn: createReport,
    successMessage: 'Thanks. A moderator will take a look.',
  });
}
