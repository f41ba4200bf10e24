import {findNearestCity} from '../../utils/cities';
import {
  DAY_MS,
  formatLocalDate,
  getDeviceTimeZone,
  HOUR_MS,
  parseWallClock,
} from '../../utils/time';

const DEFAULT_DURATION_MS = 2 * HOUR_MS;

function addToWallClock(wallClock, durationMs) {
  const time = new Date(parseWallClock(wallClock).getTime() + durationMs);
  return time.toISOString().slice(0, wallClock.length);
}

/** The time that the picker of the field `name` opens on. */
export function getPickerTime(values, name) {
  const tomorrowEvening = `${formatLocalDate(Date.now() + DAY_MS, 'yyyy-MM-dd')}T19:00`;
  const startAt = values.startAt ?? tomorrowEvening;
  return name === 'startAt'
    ? startAt
    : (values.endAt ?? addToWallClock(startAt, DEFAULT_DURATION_MS));
}

/** Set the start. The end follows, so that the event keeps its duration. */
export function applyStart(values, startAt) {
  const {startAt: previousStart, endAt} = values;
  if (!previousStart && endAt) {
    return {...values, startAt};
  }
  const durationMs = endAt
    ? parseWallClock(endAt) - parseWallClock(previousStart)
    : DEFAULT_DURATION_MS;
  // An end before the start means that the user is correcting the start.
  return durationMs > 0
    ? {...values, startAt, endAt: addToWallClock(startAt, durationMs)}
    : {...values, startAt};
}

function getDefaultTimeZone(pin) {
  return pin ? findNearestCity(pin).timeZone : getDeviceTimeZone();
}

/** Set the pin. The time zone follows it, unless the user chose another. */
export function applyPin(values, pin) {
  const isZoneChosen = values.timeZone !== getDefaultTimeZone(values.pin);
  const timeZone = isZoneChosen ? values.timeZone : getDefaultTimeZone(pin);
  return {...values, pin, timeZone};
}
