import {useEffect, useState} from 'react';
import {useAuth} from '../context/AuthContext';
import {loadDrafts, subscribeToDrafts} from '../services/draftStore';

/** Return the user's edits that only this phone has, most recent first. */
export function useUnsyncedDrafts() {
  const userId = useAuth().user.id;
  const [drafts, setDrafts] = useState([]);

  useEffect(() => {
    let latestLoad = null;

    async function reloadDrafts() {
      const load = loadDrafts(userId);
      latestLoad = load;
      const loadedDrafts = await load;
      if (latestLoad === load) {
        setDrafts(loadedDrafts);
      }
    }

    reloadDrafts();
    const unsubscribe = subscribeToDrafts(reloadDrafts);
    return () => {
      latestLoad = null;
      unsubscribe();
    };
  }, [userId]);

  return drafts;
}
