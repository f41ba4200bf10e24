import {useCallback, useEffect} from 'react';
import {useAuth} from '../context/AuthContext';
import {navigationRef} from '../navigation/navigationRef';

// `{action}` from the moment that a guest is sent to Sign-in.
let pendingRequest = null;

/** Return a function that runs `action` now or, for a guest, after Sign-in. */
export function useRequireSignIn() {
  const isSignedIn = useAuth().user !== null;
  return useCallback(
    action => {
      if (isSignedIn) {
        action?.();
      } else {
        pendingRequest = {action};
        navigationRef.navigate('SignIn');
      }
    },
    [isSignedIn],
  );
}

/**
 * Once a guest has signed in, run the deferred action. Without one, a new user
 * goes to Onboarding; with one, Onboarding waits for the next launch.
 */
export function useResumeAfterSignIn(needsOnboarding) {
  const isSignedIn = useAuth().user !== null;
  useEffect(() => {
    if (!isSignedIn || !pendingRequest) {
      return;
    }
    const {action} = pendingRequest;
    pendingRequest = null;
    if (action) {
      action();
    } else if (needsOnboarding) {
      navigationRef.navigate('Onboarding');
    }
  }, [isSignedIn, needsOnboarding]);
}
