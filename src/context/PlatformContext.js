import {createContext, useContext} from 'react';

export const PlatformContext = createContext(null);

/** Return the adapters that the entry point passed to App. */
export function usePlatform() {
  return useContext(PlatformContext);
}
