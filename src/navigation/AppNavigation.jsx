import {PortalProvider} from '@gorhom/portal';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useAuth} from '../context/AuthContext';
import {usePreference} from '../context/PreferencesContext';
import {useTheme} from '../context/ThemeContext';
import {useAppOpenReport} from '../hooks/useAppOpenReport';
import {useResumeAfterSignIn} from '../hooks/useRequireSignIn';
import {DraftSync} from '../screens/editor/DraftSync';
import {NotificationListener} from '../screens/notifications/NotificationListener';
import {navigationRef} from './navigationRef';
import {RootStack} from './RootStack';
import {useOpenLinkedRoute} from './useDeepLinks';

export function AppNavigation({initialState, linkedRoute}) {
  const {colors, isDark} = useTheme();
  const isSignedIn = useAuth().user !== null;
  const [isGuest] = usePreference('isGuest', false);
  const [needsOnboarding] = usePreference('needsOnboarding', false);
  const [isNavigatorReady, setIsNavigatorReady] = useState(false);
  const hasEntered = isSignedIn || isGuest;

  useAppOpenReport();
  useOpenLinkedRoute({linkedRoute, isNavigatorReady, hasEntered});
  useResumeAfterSignIn(needsOnboarding);

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      initialState={initialState}
      onReady={() => setIsNavigatorReady(true)}>
      <PortalProvider>
        <RootStack
          hasEntered={hasEntered}
          isSignedIn={isSignedIn}
          needsOnboarding={needsOnboarding}
        />
        {isSignedIn && isNavigatorReady && (
          <>
            <NotificationListener />
            <DraftSync />
          </>
        )}
      </PortalProvider>
    </NavigationContainer>
  );
}
