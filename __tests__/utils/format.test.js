import {
  formatCount,
  formatDistance,
  formatOrdinal,
} from '../../src/utils/format';
import {DAY_MS, formatDuration, HOUR_MS, MINUTE_MS} from '../../src/utils/time';

test.each([
  [999, '999'],
  [1000, '1k'],
  [12650, '12.6k'],
  [999999, '999.9k'],
  [2100000, '2.1M'],
])('formats the count %d as %s', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});

test.each([
  [1, '1st'],
  [12, '12th'],
  [23, '23rd'],
  [111, '111th'],
])('formats the ordinal %d as %s', (number, expected) => {
  expect(formatOrdinal(number)).toBe(expected);
});

test.each([
  [0.94, '0.9 km'],
  [24.4, '24 km'],
  [6648.2, '6,648 km'],
])('formats the distance %d as %s', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});

test.each([
  [1000, '1 min'],
  [6 * HOUR_MS + 12 * MINUTE_MS, '6 h 12 min'],
  [DAY_MS + 4 * HOUR_MS, '1 d 4 h'],
  [2 * DAY_MS, '2 d'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
