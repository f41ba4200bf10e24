import {formatZoneName} from '../../utils/eventTime';
import {formatDistance} from '../../utils/format';
import {getDistanceKm} from '../../utils/geo';
import {formatWallClock} from '../../utils/time';

const formatTime = isoTime =>
  formatWallClock(isoTime, 'EEE, MMM d, yyyy, h:mm a');
const formatPosition = ({lat, lng}) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** Return `{label, oldValue, newValue}` for each reviewed value that differs. */
export function listEventChanges(oldValues, newValues) {
  const distance = formatDistance(getDistanceKm(oldValues, newValues));
  const formatters = {
    Title: values => values.title,
    'Start time': values => formatTime(values.startAt),
    'End time': values => formatTime(values.endAt),
    'Time zone': values => formatZoneName(values.timeZone),
    Venue: values => values.venueName,
    Address: values => values.address || 'None',
    [`Pin, moved ${distance}`]: formatPosition,
  };
  return Object.entries(formatters)
    .map(([label, format]) => ({
      label,
      oldValue: format(oldValues),
      newValue: format(newValues),
    }))
    .filter(({oldValue, newValue}) => oldValue !== newValue);
}
