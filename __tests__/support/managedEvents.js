import {buildDraftBase} from '../../src/utils/eventForm';
import {buildFixture, buildUser} from './fixtures';
import {renderScreen} from './renderScreen';

export const organizer = buildUser({
  displayName: 'Blue Room Jazz',
  role: 'organizer',
});

/** Builds a complete event as its organizer sees it; by default a draft. */
export function buildManagedEvent({status = 'draft', ...overrides} = {}) {
  return buildFixture('ManagedEvent', {
    status,
    group: status,
    version: 1,
    title: 'Open mic',
    description: '',
    categoryId: 'stage',
    startAt: '2035-06-15T20:00:30-05:00',
    endAt: '2035-06-15T22:00:30-05:00',
    timeZone: 'America/Chicago',
    venueName: 'The Blue Room',
    lat: 41.89,
    lng: -87.645,
    publishedAt: status === 'published' ? '2027-01-05T12:00:00Z' : null,
    ...overrides,
  });
}

/** Builds the local draft that results from applying `changes` to `event`. */
export function buildLocalDraft(event, changes) {
  const base = buildDraftBase(event);
  return {id: event.id, base, values: {...base.values, ...changes}};
}

export function renderOrganizerScreen(name, options) {
  return renderScreen(name, {
    user: organizer,
    preferences: {isOrganizerMode: true},
    ...options,
  });
}

/** Renders the route `name` for `event`, which the server also returns. */
export function renderEventScreen(name, event, {responses, ...options} = {}) {
  return renderOrganizerScreen(name, {
    params: {eventId: event.id},
    responses: {getManagedEvent: event, ...responses},
    ...options,
  });
}
