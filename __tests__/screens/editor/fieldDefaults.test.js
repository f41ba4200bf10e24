import {applyPin, applyStart} from '../../../src/screens/editor/fieldDefaults';
import {getDeviceTimeZone} from '../../../src/utils/time';

const BERLIN = {lat: 52.52, lng: 13.4};
const CHICAGO = {lat: 41.89, lng: -87.645};

test.each([
  ['defaults to two hours later', null, null, '2035-07-02T01:00'],
  [
    'keeps the duration',
    '2035-06-15T20:00',
    '2035-06-15T20:45',
    '2035-07-01T23:45',
  ],
  [
    'stays if it was chosen first',
    null,
    '2035-07-03T10:00',
    '2035-07-03T10:00',
  ],
  [
    'stays if it was before the start',
    '2035-08-01T20:00',
    '2035-07-03T10:00',
    '2035-07-03T10:00',
  ],
])('with a new start, the end %s', (_, startAt, endAt, expectedEnd) => {
  expect(applyStart({startAt, endAt}, '2035-07-01T23:00').endAt).toBe(
    expectedEnd,
  );
});

test('the first pin sets the zone of the nearest city', () => {
  const values = {pin: null, timeZone: getDeviceTimeZone()};

  expect(applyPin(values, BERLIN).timeZone).toBe('Europe/Berlin');
});

test('the zone follows a moved pin', () => {
  const values = {pin: BERLIN, timeZone: 'Europe/Berlin'};

  expect(applyPin(values, CHICAGO).timeZone).toBe('America/Chicago');
});

test('a zone that the user chose survives a moved pin', () => {
  const values = {pin: BERLIN, timeZone: 'Europe/Lisbon'};

  expect(applyPin(values, CHICAGO).timeZone).toBe('Europe/Lisbon');
});
