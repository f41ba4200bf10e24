import {useIsRestoring, useQuery, useQueryClient} from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {subscribeToSessionExpiry} from '../services/apiClient';
import {
  createSession,
  fetchCurrentUser,
  revokeSession,
} from '../services/authService';
import {CURRENT_USER_KEY} from '../services/queryClient';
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
  // Null until the keychain has been read.
  const [hasSession, setHasSession] = useState(null);

  const {data: cachedUser} = useQuery({
    ...currentUserQueryOptions,
    enabled: hasSession === true,
  });

  useEffect(() => {
    getTokens().then(
      tokens => setHasSession(tokens !== null),
      () => setHasSession(false),
    );
  }, []);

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
    // Signing out must work offline too; the unused tokens then expire.
    await Promise.allSettled([revokeSession()]);
    await clearSession();
  }, [clearSession]);

  useEffect(
    () =>
      subscribeToSessionExpiry(() => {
        clearSession();
        showToast('You were signed out. Please sign in again.');
      }),
    [clearSession],
  );

  const user = (hasSession && cachedUser) || null;
  const value = useMemo(
    () => ({user, hasSession, signIn, signOut, clearSession}),
    [user, hasSession, signIn, signOut, clearSession],
  );

  if (hasSession === null || isRestoringCache) {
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
