import {useEffect, useState} from 'react';
import {useAuth} from '../context/AuthContext';
import {loadDraft} from '../services/draftStore';
import {lockDraft, unlockDraft} from '../services/draftSync';
import {useDraftSync} from './useDraftSync';

/**
 * Load the stored draft of an event, and keep background sync away from it
 * until unmount. Returns undefined while loading and null if there is none.
 */
export function useLockedDraft(eventId) {
  const userId = useAuth().user.id;
  const syncDrafts = useDraftSync();
  const [draft, setDraft] = useState();

  useEffect(() => {
    lockDraft(eventId)
      .then(() => loadDraft(userId, eventId))
      .then(setDraft);
    return () => {
      unlockDraft(eventId);
      syncDrafts();
    };
  }, [userId, eventId, syncDrafts]);

  return draft;
}
