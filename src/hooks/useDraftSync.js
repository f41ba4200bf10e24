import {onlineManager} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useAuth} from '../context/AuthContext';
import {syncDrafts} from '../services/draftSync';
import {useCacheManagedEvent} from './useManagedEvents';

/** Return a function that pushes the stored drafts if there is a connection. */
export function useDraftSync() {
  const userId = useAuth().user.id;
  const cacheEvent = useCacheManagedEvent();
  return useCallback(() => {
    if (onlineManager.isOnline()) {
      syncDrafts(userId, cacheEvent);
    }
  }, [userId, cacheEvent]);
}
