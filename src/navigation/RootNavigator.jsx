import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {StatusBar} from 'react-native';
import {ErrorBoundary} from '../components/ErrorBoundary';
import {ToastHost} from '../components/ui';
import {useAuth} from '../context/AuthContext';
import {usePlatform} from '../context/PlatformContext';
import {AccountLoadingScreen} from '../screens/auth/AccountLoadingScreen';
import {AppNavigation} from './AppNavigation';
import {useLinkedRoute} from './useDeepLinks';

export function RootNavigator({initialState}) {
  const platform = usePlatform();
  const queryClient = useQueryClient();
  const {user, hasSession} = useAuth();
  // Outside the boundary, so that recovery does not reopen the launch link.
  const linkedRoute = useLinkedRoute();

  useEffect(() => {
    platform.hideSplashScreen();
  }, [platform]);

  // Cached data may be what failed to render, so recovery loads it again.
  return (
    <ErrorBoundary onReset={() => queryClient.resetQueries()}>
      <StatusBar barStyle="light-content" />
      {hasSession && !user ? (
        <AccountLoadingScreen />
      ) : (
        <AppNavigation initialState={initialState} linkedRoute={linkedRoute} />
      )}
      <ToastHost />
    </ErrorBoundary>
  );
}
