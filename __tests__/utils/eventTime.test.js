import {
  formatEventSchedule,
  formatEventStart,
  formatEventTime,
  isLive,
} from '../../src/utils/eventTime';

const CHICAGO_SUMMER_OFFSET = 300;
const NEW_YORK_SUMMER_OFFSET = 240;

const concert = {
  status: 'published',
  timeZone: 'America/Chicago',
  startAt: '2027-06-11T21:00:00-05:00',
  endAt: '2027-06-11T23:30:00-05:00',
};
const festival = {
  ...concert,
  startAt: '2027-06-11T18:00:00-05:00',
  endAt: '2027-06-13T22:00:00-05:00',
};

function setDeviceOffset(minutes) {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(minutes);
}

beforeEach(() => setDeviceOffset(CHICAGO_SUMMER_OFFSET));
afterEach(() => jest.restoreAllMocks());

test('an event is live at its start', () => {
  expect(isLive(concert, Date.parse(concert.startAt))).toBe(true);
});

test('an event is not live at its end', () => {
  expect(isLive(concert, Date.parse(concert.endAt))).toBe(false);
});

test('a cancelled event is never live', () => {
  const cancelled = {...concert, status: 'cancelled'};

  expect(isLive(cancelled, Date.parse(concert.startAt))).toBe(false);
});

test.each([
  ['2027-06-11T08:00:00-05:00', 'Today · 9:00 PM'],
  ['2027-06-10T23:59:00-05:00', 'Tomorrow · 9:00 PM'],
  ['2027-06-01T12:00:00-05:00', 'Fri, Jun 11 · 9:00 PM'],
  ['2026-06-01T12:00:00-05:00', 'Jun 11, 2027 · 9:00 PM'],
])('at %s the start reads "%s"', (now, expected) => {
  expect(formatEventStart(concert, Date.parse(now))).toBe(expected);
});

describe('a Berlin event on a device in New York', () => {
  const event = {
    timeZone: 'Europe/Berlin',
    startAt: '2027-07-06T10:00:00+02:00',
    endAt: '2027-07-06T12:00:00+02:00',
  };
  beforeEach(() => setDeviceOffset(NEW_YORK_SUMMER_OFFSET));

  test('starts at venue time with the zone name', () => {
    expect(formatEventStart(event, Date.parse('2027-07-01T00:00Z'))).toBe(
      'Tue, Jul 6 · 10:00 AM Berlin time',
    );
  });

  test('has a schedule in venue time with the zone name', () => {
    expect(formatEventSchedule(event).timeLine).toBe(
      '10:00 AM – 12:00 PM Berlin time',
    );
  });
});

test('a live multi-day event shows its end date', () => {
  const saturday = Date.parse('2027-06-12T12:00:00-05:00');

  expect(formatEventTime(festival, saturday)).toBe(
    'Live now · until Sun, Jun 13, 10:00 PM',
  );
});

test('the schedule of a multi-day event names both days', () => {
  expect(formatEventSchedule(festival).dateLine).toBe(
    'Fri, Jun 11 – Sun, Jun 13',
  );
});

test('the schedule of an overnight event names one day', () => {
  const party = {...concert, endAt: '2027-06-12T02:00:00-05:00'};

  expect(formatEventSchedule(party)).toEqual({
    dateLine: 'Friday, June 11',
    timeLine: '9:00 PM – 2:00 AM',
  });
});
