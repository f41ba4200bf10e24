import {buildReminders} from '../../src/utils/reminders';

const EVENT = {
  id: 'event-1',
  title: 'Late set',
  venueName: 'The Blue Room',
  startAt: '2027-06-11T21:00:00-05:00',
  reminderTimes: ['2027-06-11T02:00:00Z', '2027-06-12T00:00:00Z'],
};

test('builds one reminder per reminder time', () => {
  const reminders = buildReminders([EVENT], Date.parse('2027-06-01'));

  expect(reminders.map(reminder => reminder.body)).toEqual([
    'Starts in 24 hours at The Blue Room.',
    'Starts in 2 hours at The Blue Room.',
  ]);
});

test('omits a reminder time in the past', () => {
  const reminders = buildReminders([EVENT], Date.parse('2027-06-11T12:00Z'));

  expect(reminders).toMatchObject([
    {timestamp: Date.parse('2027-06-12T00:00Z')},
  ]);
});

test('keeps the 50 soonest reminders', () => {
  const events = Array.from({length: 50}, (_, index) => ({
    ...EVENT,
    id: `event-${index}`,
  }));

  const reminders = buildReminders(events, Date.parse('2027-06-01'));

  expect(reminders.map(reminder => reminder.timestamp)).toEqual(
    Array(50).fill(Date.parse('2027-06-11T02:00Z')),
  );
});
