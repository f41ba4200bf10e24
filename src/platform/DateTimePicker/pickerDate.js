// The pickers run in UTC, which has no DST gap, so that the device's zone
// cannot shift or reject a time that is valid at the venue.
export const PICKER_TIME_ZONE = 'UTC';

export function parsePickerValue(value) {
  return new Date(`${value}:00Z`);
}

export function formatPickerValue(date) {
  return date.toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length);
}
