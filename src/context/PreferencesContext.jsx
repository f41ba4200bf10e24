import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';

const STORAGE_KEY = 'preferences';

// These describe the phone, not the account, and so outlive a sign-out.
const DEVICE_PREFERENCE_NAMES = ['appearance', 'location'];

const PreferencesContext = createContext(null);

export function PreferencesProvider({children}) {
  const [preferences, setPreferences] = useState(null);

  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY).then(json =>
      setPreferences(JSON.parse(json) ?? {}),
    );
  }, []);

  useEffect(() => {
    if (preferences) {
      AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferences));
    }
  }, [preferences]);

  const value = useMemo(() => ({preferences, setPreferences}), [preferences]);

  return (
    preferences && (
      <PreferencesContext value={value}>{children}</PreferencesContext>
    )
  );
}

/**
 * Like useState, but shared by `name` and stored on the phone. `defaultValue`
 * must keep its identity between renders.
 */
export function usePreference(name, defaultValue) {
  const {preferences, setPreferences} = useContext(PreferencesContext);
  const setValue = useCallback(
    update =>
      setPreferences(current => {
        const previous = current[name] ?? defaultValue;
        const next = typeof update === 'function' ? update(previous) : update;
        return next === previous ? current : {...current, [name]: next};
      }),
    [name, defaultValue, setPreferences],
  );
  return [preferences[name] ?? defaultValue, setValue];
}

export function useClearAccountPreferences() {
  const {setPreferences} = useContext(PreferencesContext);
  return useCallback(
    () =>
      setPreferences(current =>
        Object.fromEntries(
          DEVICE_PREFERENCE_NAMES.map(name => [name, current[name]]),
        ),
      ),
    [setPreferences],
  );
}
