import {useMutationState} from '@tanstack/react-query';
import {useAuth} from '../context/AuthContext';
import {useUpdateUser} from './useUpdateUser';

const MUTATION_KEY = ['notifyPrefs'];

/** A change shows at once, and reverts if the server does not accept it. */
export function useNotificationPreferences() {
  const {user} = useAuth();
  const {mutate} = useUpdateUser({
    mutationKey: MUTATION_KEY,
    // Serializes quick toggles, so that their responses arrive in order.
    scope: {id: 'notifyPrefs'},
    offlineMessage: 'Connect to change your notifications.',
  });
  const pendingChanges = useMutationState({
    filters: {mutationKey: MUTATION_KEY, status: 'pending'},
    select: mutation => mutation.state.variables.notifyPrefs,
  });

  return {
    preferences: Object.assign({}, user.notifyPrefs, ...pendingChanges),
    setPreference: (name, isOn) => mutate({notifyPrefs: {[name]: isOn}}),
  };
}
