import {
  blockUser,
  fetchBlockedUsers,
  unblockUser,
} from '../services/communityService';
import {
  BLOCKS_KEY,
  EVENTS_KEY,
  FOLLOWS_KEY,
  ORGANIZERS_KEY,
  REVIEWS_KEY,
} from '../services/queryKeys';
import {useApiMutation} from './useApiMutation';
import {usePagedQuery} from './usePagedQuery';

const BLOCK_KEYS = [
  BLOCKS_KEY,
  ORGANIZERS_KEY,
  EVENTS_KEY,
  REVIEWS_KEY,
  FOLLOWS_KEY,
];

export function useBlockedUsers() {
  return usePagedQuery({queryKey: BLOCKS_KEY, fetchPage: fetchBlockedUsers});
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
    successMessage: 'Unblocked.',
  });
}
