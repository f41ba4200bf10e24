import {useState} from 'react';
import {AppProviders} from './src/context/AppProviders';
import {RootNavigator} from './src/navigation/RootNavigator';
import {createQueryClient} from './src/services/queryClient';

/** `platform` holds the adapters that an entry point chose. */
export default function App({platform}) {
  const [queryClient] = useState(createQueryClient);
  return (
    <AppProviders platform={platform} queryClient={queryClient}>
      <RootNavigator />
    </AppProviders>
  );
}
