import {isAutoSynced} from '../../services/draftSync';
import {formatEventTime} from '../../utils/eventTime';
import {formatCount, joinDetails} from '../../utils/format';
import {formatWallClock} from '../../utils/time';

const UNTITLED = 'Untitled event';
const UNDATED = 'No date yet';

const SECTION_TITLES = {
  local: 'Only on this phone',
  rejected: 'Needs changes',
  draft: 'Drafts',
  submitted: 'In review',
  published: 'Published',
  ended: 'Past',
  cancelled: 'Cancelled',
};

export function formatManagedTitle(event) {
  return event.title || UNTITLED;
}

export function formatManagedTime(event, now) {
  if (!event.startAt) {
    return UNDATED;
  }
  // Only a published event can be live.
  const endAt = event.group === 'published' ? event.endAt : event.startAt;
  return formatEventTime({...event, endAt}, now);
}

function formatAttendance({joinCount, capacity, waitlistCount}) {
  return joinDetails(
    `${formatCount(joinCount)}${capacity ? ` of ${capacity}` : ''} joined`,
    waitlistCount > 0 && `${formatCount(waitlistCount)} waiting`,
  );
}

function buildEventRow(event, now) {
  const isRejected = event.group === 'rejected';
  const summary = event.publishedAt ? formatAttendance(event) : event.venueName;
  return {
    id: event.id,
    eventId: event.id,
    group: event.group,
    // A draft that nobody has joined has nothing to manage yet.
    routeName:
      event.status === 'draft' && !event.publishedAt
        ? 'EventEditor'
        : 'EventManage',
    title: formatManagedTitle(event),
    thumbnailUrl: event.thumbnailUrl,
    time: formatManagedTime(event, now),
    detail: isRejected ? event.rejectReason : summary,
    needsAttention: isRejected,
  };
}

function buildLocalDraftRow(draft) {
  const {title, startAt, images} = draft.values;
  const syncState = isAutoSynced(draft) ? 'Waiting to sync' : 'Unsaved changes';
  return {
    id: `local-${draft.id}`,
    eventId: draft.id,
    group: 'local',
    routeName: 'EventEditor',
    title: title.trim() || UNTITLED,
    thumbnailUrl: images[0]?.thumbnailUrl,
    time: startAt ? formatWallClock(startAt, 'EEE, MMM d · h:mm a') : UNDATED,
    detail: draft.syncError ?? syncState,
    needsAttention: draft.syncError !== null,
  };
}

export function getSectionTitle(row) {
  return SECTION_TITLES[row.group];
}

/** A draft that is waiting to sync replaces the server's copy of its event. */
export function buildManagedRows(localDrafts, events, now) {
  const replacedIds = localDrafts.filter(isAutoSynced).map(draft => draft.id);
  return [
    ...localDrafts.map(buildLocalDraftRow),
    ...events
      .filter(event => !replacedIds.includes(event.id))
      .map(event => buildEventRow(event, now)),
  ];
}
