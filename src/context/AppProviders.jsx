import {useLayoutEffect} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {configureApiClient} from '../services/apiClient';
import {AuthProvider} from './AuthContext';
import {LocationProvider} from './LocationContext';
import {PlatformContext} from './PlatformContext';
import {PreferencesProvider} from './PreferencesContext';
import {QueryProvider} from './QueryProvider';
import {ThemeProvider} from './ThemeContext';

export function AppProviders({platform, queryClient, children}) {
  // A layout effect runs before the children's effects send any request.
  useLayoutEffect(() => configureApiClient(platform), [platform]);

  return (
    <PlatformContext value={platform}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <PreferencesProvider>
              <ThemeProvider>
                <QueryProvider queryClient={queryClient}>
                  <AuthProvider>
                    <LocationProvider>{children}</LocationProvider>
                  </AuthProvider>
                </QueryProvider>
              </ThemeProvider>
            </PreferencesProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
