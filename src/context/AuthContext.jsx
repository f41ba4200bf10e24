import {useIsRestoring, useQuery, useQueryClient} from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from 'react';
import {subscribeToSessionExpiry} from '../services/apiClient';
import {
  createSession,
  fetchCurrentUser,
  revokeSession,
} from '../services/authService';
import {CURRENT_USER_KEY} from '../services/queryKeys';
import {clearTokens, getTokens, saveTokens} from '../services/tokenStore';
import {showToast} from '../utils/toast';
import {usePlatform} from './PlatformContext';
import {useClearAccountPreferences, usePreference} from './PreferencesContext';

const AuthContext = createContext(null);

export const currentUserQueryOptions = {
  queryKey: CURRENT_USER_KEY,
  queryFn: fetchCurrentUser,
};

export function AuthProvider({children}) {
  const platform = usePlatform();
  const queryClient = useQueryClient();
  const isRestoringCache = useIsRestoring();
  const clearAccountPreferences = useClearAccountPreferences();
  const [, setNeedsOnboarding] = usePreference('needsOnboarding', false);
  // The query cache is written late and expires. Without the account, an
  // offline start could open nothing, not even the user's drafts.
  const [storedUser, setStoredUser] = usePreference('account', null);
  // Null until the cache has been restored and the keychain has been read.
  const [hasSession, setHasSession] = useState(null);

  const {data: cachedUser} = useQuery({
    ...currentUserQueryOptions,
    enabled: hasSession === true,
  });

  /** Resolves false when the user cancels the provider's dialog. */
  const signIn = useCallback(
    async provider => {
      const credential = await platform.signIn.requestCredential(provider);
      if (!credential) {
        return false;
      }
      const session = await createSession(provider, credential);
      await saveTokens(session);
      // What a guest loaded lacks the user's own state, and what is not on
      // screen may remain from another account.
      queryClient.removeQueries({predicate: hasNoObserver});
      queryClient.invalidateQueries();
      queryClient.setQueryData(CURRENT_USER_KEY, session.user);
      setNeedsOnboarding(session.isNewUser);
      setHasSession(true);
      return true;
    },
    [platform, queryClient, setNeedsOnboarding],
  );

  const clearSession = useCallback(async () => {
    await clearTokens();
    setHasSession(false);
    clearAccountPreferences();
    queryClient.clear();
    await Promise.allSettled([
      platform.push.unregister(),
      platform.signIn.signOut(),
    ]);
  }, [platform, queryClient, clearAccountPreferences]);

  const signOut = useCallback(async () => {
    const tokens = await getTokens();
    // Not awaited: signing out must work offline, where the tokens just expire.
    Promise.allSettled([tokens && revokeSession(tokens.refreshToken)]);
    await clearSession();
  }, [clearSession]);

  const restoreSession = useEffectEvent(tokens => {
    if (storedUser && !queryClient.getQueryData(CURRENT_USER_KEY)) {
      queryClient.setQueryData(CURRENT_USER_KEY, storedUser, {updatedAt: 0});
    }
    // A background fetch can clear the tokens while the app is not mounted.
    if (!tokens && queryClient.getQueryData(CURRENT_USER_KEY)) {
      clearSession();
    } else {
      setHasSession(tokens !== null);
    }
  });

  useEffect(() => {
    if (!isRestoringCache) {
      getTokens().then(restoreSession, () => setHasSession(false));
    }
  }, [isRestoringCache]);

  useEffect(
    () =>
      subscribeToSessionExpiry(() => {
        clearSession();
        showToast('You were signed out. Please sign in again.');
      }),
    [clearSession],
  );

  const user = (hasSession && cachedUser) || null;
  useEffect(() => {
    if (user) {
      setStoredUser(user);
    }
  }, [user, setStoredUser]);

  const value = useMemo(
    () => ({user, hasSession, signIn, signOut, clearSession}),
    [user, hasSession, signIn, signOut, clearSession],
  );

  if (hasSession === null) {
    return null;
  }
  return <AuthContext value={value}>{children}</AuthContext>;
}

function hasNoObserver(query) {
  return query.getObserversCount() === 0;
}

/** `user` is the `GET /me` resource, or null for a guest. */
export function useAuth() {
  return useContext(AuthContext);
}
