import {useQueryClient} from '@tanstack/react-query';
import {updateCurrentUser} from '../services/authService';
import {CURRENT_USER_KEY} from '../services/queryKeys';
import {useApiMutation} from './useApiMutation';

/** A mutation for `PATCH /me`. Takes useApiMutation's options. */
export function useUpdateUser({onSuccess, ...options} = {}) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: updateCurrentUser,
    offlineMessage: 'Connect to change your profile.',
    onSuccess: (user, ...args) => {
      queryClient.setQueryData(CURRENT_USER_KEY, user);
      return onSuccess?.(user, ...args);
    },
    ...options,
  });
}
