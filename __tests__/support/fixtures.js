import {completeValue} from '../../dev/server/completeValue';
import {getSchema} from '../../dev/server/openApi';

export {createUuid} from '../../dev/server/completeValue';

const HOUR_MS = 60 * 60 * 1000;

/** Returns the instant `hours` from now in the API's format, at offset zero. */
export function getTimeFromNow(hours) {
  return new Date(Date.now() + hours * HOUR_MS)
    .toISOString()
    .replace(/:\d\d\.\d+Z$/, ':00+00:00');
}

/** Builds a valid value of the named OpenAPI schema around `overrides`. */
export function buildFixture(schemaName, overrides) {
  return completeValue(getSchema(schemaName), overrides);
}

export function buildUser(overrides) {
  return buildFixture('UserAccount', {
    displayName: 'Maya Chen',
    role: 'participant',
    timeZone: 'America/Chicago',
    notifyPrefs: {newEvents: true, draws: true, reminders: true},
    ...overrides,
  });
}

/** Builds a published event that serves as a detail and as a card. */
export function buildEvent(overrides) {
  const event = buildFixture('EventDetail', {
    title: 'Rooftop Jazz Night',
    description: 'A quartet plays standards above the river.',
    categoryId: 'music',
    status: 'published',
    startAt: getTimeFromNow(24),
    endAt: getTimeFromNow(27),
    timeZone: 'UTC',
    venueName: 'The Roof Garden',
    lat: 41.89,
    lng: -87.645,
    ...overrides,
    organizer: {displayName: 'Riverside Collective', ...overrides?.organizer},
  });
  return {...overrides, ...event};
}
