import {focusManager} from '@tanstack/react-query';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {startConnectivityMonitor} from '../services/connectivity';
import {createPersistOptions} from '../services/queryPersistence';

export function QueryProvider({queryClient, children}) {
  const [persistOptions] = useState(createPersistOptions);

  useEffect(() => startConnectivityMonitor(), []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
