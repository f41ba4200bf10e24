import {HOUR_MS} from './time';

// Android keeps 50 trigger notifications per app, and iOS 64.
const MAX_REMINDER_COUNT = 50;
const REMINDER_ID_PREFIX = 'reminder:';

function buildReminder(event, reminderTime) {
  const timestamp = Date.parse(reminderTime);
  const hourCount = Math.round(
    (Date.parse(event.startAt) - timestamp) / HOUR_MS,
  );
  return {
    id: `${REMINDER_ID_PREFIX}${event.id}:${hourCount}`,
    type: 'reminder',
    target: 'event_detail',
    refId: event.id,
    title: event.title,
    body: `Starts in ${hourCount} hours at ${event.venueName}.`,
    timestamp,
  };
}

/** Returns the soonest future reminders for the events of the Going list. */
export function buildReminders(events, now) {
  return events
    .flatMap(event =>
      event.reminderTimes.map(time => buildReminder(event, time)),
    )
    .filter(reminder => reminder.timestamp > now)
    .sort((first, second) => first.timestamp - second.timestamp)
    .slice(0, MAX_REMINDER_COUNT);
}

/** A local reminder has no row on the server under its id. */
export function isLocalReminder(notification) {
  return notification.id.startsWith(REMINDER_ID_PREFIX);
}
