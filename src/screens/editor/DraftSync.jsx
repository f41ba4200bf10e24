import {onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useDraftSync} from '../../hooks/useDraftSync';
import {useForegroundEffect} from '../../hooks/useForegroundEffect';

const RETRY_INTERVAL_MS = 60 * 1000;

/** Pushes local drafts at launch, on return to the app, and on reconnection. */
export function DraftSync() {
  const syncDrafts = useDraftSync();

  useForegroundEffect(syncDrafts);

  useEffect(() => {
    const timer = setInterval(syncDrafts, RETRY_INTERVAL_MS);
    const unsubscribe = onlineManager.subscribe(syncDrafts);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [syncDrafts]);

  return null;
}
