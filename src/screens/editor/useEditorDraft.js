import {useEffect, useEffectEvent, useState} from 'react';
import {useAuth} from '../../context/AuthContext';
import {removeDraft, storeDraft} from '../../services/draftStore';
import {buildDraftBase, hasChanges} from '../../utils/eventForm';

/**
 * Store the form on the phone as it changes, and follow `serverEvent` as newer
 * versions arrive. `hasConflict` is true when both sides changed its values.
 */
export function useEditorDraft({
  eventId,
  form,
  initialBase,
  emptyValues,
  serverEvent,
}) {
  const userId = useAuth().user.id;
  const [base, setBase] = useState(initialBase);
  const [hasStoreFailed, setHasStoreFailed] = useState(false);
  const {values} = form;
  const isChanged = hasChanges(values, base?.values ?? emptyValues);

  const newerBase =
    serverEvent?.version > (base?.version ?? 0)
      ? buildDraftBase(serverEvent)
      : null;
  const hasConflict =
    newerBase !== null &&
    isChanged &&
    hasChanges(newerBase.values, base?.values ?? emptyValues) &&
    hasChanges(newerBase.values, values);

  function keepLocalValues() {
    setBase(newerBase);
  }

  function keepServerValues() {
    setBase(newerBase);
    form.setValues(newerBase.values);
  }

  /** Continue from `event`, which the server saved from `sentValues`. */
  async function acceptSavedEvent(event, sentValues) {
    const savedBase = buildDraftBase(event);
    setBase(savedBase);
    // The server normalizes text, so the sent values could look unsaved.
    form.setValues(current =>
      current === sentValues ? savedBase.values : current,
    );
    await removeDraft(userId, eventId);
  }

  const followServer = useEffectEvent(() =>
    isChanged ? keepLocalValues() : keepServerValues(),
  );
  const canFollowServer = newerBase !== null && !hasConflict;

  useEffect(() => {
    if (canFollowServer) {
      followServer();
    }
  }, [canFollowServer]);

  useEffect(() => {
    const write = isChanged
      ? storeDraft(userId, {id: eventId, values, base})
      : removeDraft(userId, eventId);
    write.then(
      () => setHasStoreFailed(false),
      () => setHasStoreFailed(true),
    );
  }, [userId, eventId, values, base, isChanged]);

  return {
    id: eventId,
    values,
    base,
    isChanged,
    hasStoreFailed,
    conflictingValues: hasConflict ? newerBase.values : null,
    keepLocalValues,
    keepServerValues,
    acceptSavedEvent,
    discard: () => removeDraft(userId, eventId),
  };
}
