import {UTCDateMini} from '@date-fns/utc/date/mini';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function getDeviceTimeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Return the UTC offset, in minutes, that ends an ISO 8601 string. */
export function getOffsetMinutes(isoTime) {
  const match = /([+-])(\d\d):(\d\d)$/.exec(isoTime);
  if (!match) {
    return 0;
  }
  const [, sign, hours, minutes] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/**
 * Return a date whose fields are the wall-clock fields of `isoTime`, whatever
 * the device's zone. Hermes's Intl does not reliably convert between zones.
 */
export function parseWallClock(isoTime) {
  return new UTCDateMini(`${isoTime.slice(0, 16)}:00Z`);
}

/** Format the wall-clock part of `isoTime`, with or without an offset. */
export function formatWallClock(isoTime, pattern) {
  return format(parseWallClock(isoTime), pattern);
}

/** Return the calendar days from `now` to `isoTime`, in `isoTime`'s offset. */
export function countDaysUntil(isoTime, now) {
  const localNow = new UTCDateMini(now + getOffsetMinutes(isoTime) * MINUTE_MS);
  return differenceInCalendarDays(parseWallClock(isoTime), localNow);
}

/** Format an instant in the device's zone: "Jun 8". */
export function formatLocalDate(instant, pattern = 'MMM d') {
  return format(new Date(instant), pattern);
}

/** Format a duration with its two largest units: "1 d 4 h", "12 min". */
export function formatDuration(durationMs) {
  const totalMinutes = Math.max(1, Math.ceil(durationMs / MINUTE_MS));
  const days = Math.floor(totalMinutes / (24 * 60));
  const hours = Math.floor(totalMinutes / 60) % 24;
  const minutes = totalMinutes % 60;
  if (days > 0) {
    return hours > 0 ? `${days} d ${hours} h` : `${days} d`;
  }
  if (hours > 0) {
    return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  }
  return `${minutes} min`;
}

/** Format a past instant: "Just now", "5 min ago", "3 h ago", "Jun 8". */
export function formatTimeAgo(instant, now) {
  const elapsedMs = now - new Date(instant).getTime();
  if (elapsedMs < MINUTE_MS) {
    return 'Just now';
  }
  if (elapsedMs < HOUR_MS) {
    return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  }
  if (elapsedMs < DAY_MS) {
    return `${Math.floor(elapsedMs / HOUR_MS)} h ago`;
  }
  return formatLocalDate(instant);
}
