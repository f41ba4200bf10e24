import {
  countDaysUntil,
  DAY_MS,
  formatWallClock,
  getOffsetMinutes,
} from './time';

const CLOCK_PATTERN = 'h:mm a';
const RELATIVE_DAY_NAMES = {0: 'Today', 1: 'Tomorrow'};

// An event this short that passes midnight reads as one night, not two days.
const OVERNIGHT_LIMIT_MS = DAY_MS / 2;

export function hasEnded(event, now) {
  return Date.parse(event.endAt) <= now;
}

export function isLive(event, now) {
  return (
    event.status !== 'cancelled' &&
    Date.parse(event.startAt) <= now &&
    !hasEnded(event, now)
  );
}

/** Format an IANA zone: "America/New_York" becomes "New York time". */
export function formatZoneName(timeZone) {
  return `${timeZone.split('/').pop().replace(/_/g, ' ')} time`;
}

function appendZoneName(text, isoTime, timeZone) {
  const deviceOffsetMinutes = -new Date(isoTime).getTimezoneOffset();
  return getOffsetMinutes(isoTime) === deviceOffsetMinutes
    ? text
    : `${text} ${formatZoneName(timeZone)}`;
}

/** "Today", "Tomorrow", "Sat, Jun 12", or "Jun 12, 2028" when far away. */
export function formatVenueDay(isoTime, now) {
  const dayCount = countDaysUntil(isoTime, now);
  const pattern = Math.abs(dayCount) > 300 ? 'MMM d, yyyy' : 'EEE, MMM d';
  return RELATIVE_DAY_NAMES[dayCount] ?? formatWallClock(isoTime, pattern);
}

/** "Tomorrow · 6:00 PM", with the zone name if the device's offset differs. */
export function formatVenueTime(isoTime, timeZone, now) {
  const day = formatVenueDay(isoTime, now);
  const clock = formatWallClock(isoTime, CLOCK_PATTERN);
  return appendZoneName(`${day} · ${clock}`, isoTime, timeZone);
}

export function formatEventStart(event, now) {
  return formatVenueTime(event.startAt, event.timeZone, now);
}

/** "11:30 PM" for an end today or tonight, else "Sun, Jun 13, 10:00 PM". */
export function formatEventEnd({endAt, timeZone}, now) {
  const isTonight =
    countDaysUntil(endAt, now) === 0 ||
    Date.parse(endAt) - now <= OVERNIGHT_LIMIT_MS;
  const pattern = isTonight ? CLOCK_PATTERN : `EEE, MMM d, ${CLOCK_PATTERN}`;
  return appendZoneName(formatWallClock(endAt, pattern), endAt, timeZone);
}

/** The time line of a list row: the start, or the end while live. */
export function formatEventTime(event, now) {
  return isLive(event, now)
    ? `Live now · until ${formatEventEnd(event, now)}`
    : formatEventStart(event, now);
}

/** The two lines of Event detail: "Friday, June 11", "9:00 PM – 11:30 PM". */
export function formatEventSchedule({startAt, endAt, timeZone}) {
  const isSingleDay =
    startAt.slice(0, 10) === endAt.slice(0, 10) ||
    Date.parse(endAt) - Date.parse(startAt) <= OVERNIGHT_LIMIT_MS;
  const formatRange = pattern =>
    `${formatWallClock(startAt, pattern)} – ${formatWallClock(endAt, pattern)}`;
  const dateLine = isSingleDay
    ? formatWallClock(startAt, 'EEEE, MMMM d')
    : formatRange('EEE, MMM d');
  const clockRange = formatRange(
    isSingleDay ? CLOCK_PATTERN : `EEE ${CLOCK_PATTERN}`,
  );
  return {dateLine, timeLine: appendZoneName(clockRange, startAt, timeZone)};
}
