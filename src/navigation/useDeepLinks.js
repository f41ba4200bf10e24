import {StackActions} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Linking} from 'react-native';
import {usePreference} from '../context/PreferencesContext';
import {parseDeepLink} from './deepLinks';
import {navigationRef} from './navigationRef';

/** Return `[route, setRoute]` for the latest link that has not been opened. */
export function useLinkedRoute() {
  const [route, setRoute] = useState(null);

  useEffect(() => {
    Linking.getInitialURL().then(url => setRoute(parseDeepLink(url)));
    const subscription = Linking.addEventListener('url', ({url}) =>
      setRoute(parseDeepLink(url)),
    );
    return () => subscription.remove();
  }, []);

  return [route, setRoute];
}

/** Open the linked route. Someone who has not signed in enters as a guest. */
export function useOpenLinkedRoute({
  linkedRoute,
  isNavigatorReady,
  hasEntered,
}) {
  const [, setIsGuest] = usePreference('isGuest', false);
  const [route, setRoute] = linkedRoute;

  useEffect(() => {
    if (!route || !isNavigatorReady) {
      return;
    }
    if (hasEntered) {
      navigationRef.dispatch(StackActions.push(route.name, route.params));
      setRoute(null);
    } else {
      setIsGuest(true);
    }
  }, [route, setRoute, isNavigatorReady, hasEntered, setIsGuest]);
}
