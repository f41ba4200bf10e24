import {useEffect} from 'react';
import {AppState} from 'react-native';

/** Run `callback` on mount, when it changes, and on each return to the app. */
export function useForegroundEffect(callback) {
  useEffect(() => {
    callback();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        callback();
      }
    });
    return () => subscription.remove();
  }, [callback]);
}
