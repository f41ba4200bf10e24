import {
  onlineManager,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import {ApiError, getErrorMessage} from '../services/ApiError';
import {invalidateKeys} from '../services/queryKeys';
import {showToast} from '../utils/toast';

/**
 * useMutation with the app's feedback. Offline, it fails without a request.
 *
 * @param {object} options useMutation's options, and:
 * @param {string} [options.offlineMessage] The error message when offline.
 * @param {string} [options.successMessage] Shown as a toast.
 * @param {boolean} [options.isErrorInline] The caller shows the error itself.
 * @param {Array[]} [options.invalidates] Query key prefixes to refetch after
 *   success, and after a refusal, which means that the cache was out of date.
 */
export function useApiMutation({
  mutationFn,
  offlineMessage = 'You’re offline. Connect and try again.',
  successMessage,
  isErrorInline = false,
  invalidates = [],
  onSuccess,
  onError,
  ...options
}) {
  const queryClient = useQueryClient();

  return useMutation({
    ...options,
    mutationFn: async variables => {
      if (!onlineManager.isOnline()) {
        throw new ApiError({code: 'offline', message: offlineMessage});
      }
      return mutationFn(variables);
    },
    onSuccess: async (...args) => {
      await onSuccess?.(...args);
      invalidateKeys(queryClient, invalidates);
      if (successMessage) {
        showToast(successMessage, {type: 'success'});
      }
    },
    onError: async (error, ...args) => {
      await onError?.(error, ...args);
      if (error.status === 409) {
        invalidateKeys(queryClient, invalidates);
      }
      if (!isErrorInline) {
        const type = error.code === 'offline' ? 'info' : 'error';
        showToast(getErrorMessage(error), {type});
      }
    },
  });
}
