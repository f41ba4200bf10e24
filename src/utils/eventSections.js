import {formatVenueDay, hasEnded, isLive} from './eventTime';

export function getDaySectionTitle(event, now) {
  return isLive(event, now)
    ? 'Happening now'
    : formatVenueDay(event.startAt, now);
}

export function getTenseSectionTitle(event, now) {
  return hasEnded(event, now) ? 'Past' : 'Upcoming';
}

/** Move the events that ended since the list was fetched among the past ones. */
export function sortUpcomingFirst(events, now) {
  return [
    ...events.filter(event => !hasEnded(event, now)),
    ...events.filter(event => hasEnded(event, now)),
  ];
}
