import {ValidationError} from 'yup';
import {
  buildChanges,
  buildDraftBase,
  buildFormValues,
  buildRequestBody,
  hasChanges,
} from '../utils/eventForm';
import {draftSchema} from '../utils/eventSchema';
import {ApiError} from './ApiError';
import {loadDrafts, removeDraft, storeDraft} from './draftStore';
import {createEvent, fetchOwnEvent, updateEvent} from './publishingService';

const REFUSAL_STATUSES = [409, 422];

const lockedDraftIds = new Set();
let syncQueue = Promise.resolve();

export class DraftConflictError extends ApiError {
  constructor(serverEvent) {
    super({
      code: 'version_conflict',
      message: 'This event was changed elsewhere. Check it before saving.',
      status: 409,
    });
    this.serverEvent = serverEvent;
  }
}

// An equal server copy means that only the response to a save was lost.
function acceptIfEqual(serverEvent, values) {
  if (hasChanges(values, buildFormValues(serverEvent))) {
    throw new DraftConflictError(serverEvent);
  }
  return serverEvent;
}

async function pushNewDraft({id, values}) {
  const event = await createEvent({id, ...buildRequestBody(values)});
  const base = buildDraftBase(event);
  // Version 1 with other values is this phone's earlier, unanswered request.
  return event.version === 1 && hasChanges(values, base.values)
    ? pushChanges({id, values, base})
    : acceptIfEqual(event, values);
}

async function pushChanges({id, values, base}) {
  try {
    const changes = buildChanges(values, base.values);
    return await updateEvent(id, {...changes, version: base.version});
  } catch (error) {
    if (error.code === 'version_conflict') {
      return acceptIfEqual(await fetchOwnEvent(id), values);
    }
    // Deleted on another device: what was typed here becomes a draft again.
    if (error.status === 404) {
      return createEvent({id, ...buildRequestBody(values)});
    }
    throw error;
  }
}

/** Save a local draft on the server and resolve the saved event. */
export function pushDraft(draft) {
  return draft.base ? pushChanges(draft) : pushNewDraft(draft);
}

/** Edits to an event that others can see are sent only by an explicit save. */
export function isAutoSynced({base}) {
  return !base || base.status === 'draft';
}

/** Return why `error` needs the user, or null if a later sync can succeed. */
function getSyncError(error) {
  if (ValidationError.isError(error)) {
    return error.message;
  }
  if (!(error instanceof ApiError)) {
    throw error;
  }
  return REFUSAL_STATUSES.includes(error.status)
    ? (Object.values(error.fieldErrors ?? {})[0] ?? error.message)
    : null;
}

async function pushStoredDrafts(userId, onSaved) {
  for (const draft of await loadDrafts(userId)) {
    if (
      !isAutoSynced(draft) ||
      draft.syncError ||
      lockedDraftIds.has(draft.id)
    ) {
      continue;
    }
    try {
      await draftSchema.validate(draft.values);
      onSaved(await pushDraft(draft));
      await removeDraft(userId, draft.id);
    } catch (error) {
      const syncError = getSyncError(error);
      if (!syncError) {
        return;
      }
      await storeDraft(userId, {...draft, syncError});
    }
  }
}

/** Push the user's stored drafts. Calls run one after another. */
export function syncDrafts(userId, onSaved) {
  const result = syncQueue.then(() => pushStoredDrafts(userId, onSaved));
  syncQueue = Promise.allSettled([result]);
  return result;
}

/** Exclude a draft from sync; resolves when no sync can still change it. */
export function lockDraft(eventId) {
  lockedDraftIds.add(eventId);
  return syncQueue;
}

export function unlockDraft(eventId) {
  lockedDraftIds.delete(eventId);
}
