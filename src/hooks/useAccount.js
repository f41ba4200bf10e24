import {useQueryClient} from '@tanstack/react-query';
import {useAuth} from '../context/AuthContext';
import {usePlatform} from '../context/PlatformContext';
import {
  acquireOrganizerRole,
  fetchDataExport,
  requestAccountDeletion,
} from '../services/accountService';
import {clearDrafts} from '../services/draftStore';
import {
  CHALLENGES_KEY,
  COINS_KEY,
  CURRENT_USER_KEY,
  EVENTS_KEY,
  ORGANIZERS_KEY,
  REVIEWS_KEY,
} from '../services/queryKeys';
import {showToast} from '../utils/toast';
import {useApiMutation} from './useApiMutation';
import {useUpdateUser} from './useUpdateUser';

const EXPORT_FILE_NAME = 'hereabouts-data.json';

// These queries show the profile or the reward for completing it.
const PROFILE_QUERY_KEYS = [
  ORGANIZERS_KEY,
  REVIEWS_KEY,
  EVENTS_KEY,
  CHALLENGES_KEY,
  COINS_KEY,
];

/** Save public profile fields. Takes useApiMutation's options. */
export function useUpdateProfile({successMessage, onSuccess, ...options}) {
  const {user} = useAuth();
  return useUpdateUser({
    invalidates: PROFILE_QUERY_KEYS,
    onMutate: () => user,
    onSuccess: (savedUser, _changes, previousUser) => {
      const reward = savedUser.coinBalance - previousUser.coinBalance;
      const isRewarded =
        savedUser.profileComplete &&
        !previousUser.profileComplete &&
        reward > 0;
      showToast(
        isRewarded
          ? `Profile complete. You earned ${reward} coins!`
          : successMessage,
        {type: 'success'},
      );
      onSuccess?.(savedUser);
    },
    ...options,
  });
}

export function useBecomeOrganizer() {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: acquireOrganizerRole,
    offlineMessage: 'Connect to become an organizer.',
    onSuccess: user => queryClient.setQueryData(CURRENT_USER_KEY, user),
  });
}

export function useExportData() {
  const {files, share} = usePlatform();
  return useApiMutation({
    mutationFn: async () => {
      const json = JSON.stringify(await fetchDataExport(), null, 2);
      const path = await files.writeCacheFile(EXPORT_FILE_NAME, json);
      await share.shareFile({
        path,
        mimeType: 'application/json',
        title: 'My Hereabouts data',
      });
    },
    offlineMessage: 'Connect to download your data.',
  });
}

export function useDeleteAccount() {
  const {user, clearSession} = useAuth();
  return useApiMutation({
    mutationFn: requestAccountDeletion,
    offlineMessage: 'Connect to delete your account.',
    successMessage:
      'Your account is closed. Your data will be erased within 30 days.',
    onSuccess: () => Promise.all([clearSession(), clearDrafts(user.id)]),
  });
}
