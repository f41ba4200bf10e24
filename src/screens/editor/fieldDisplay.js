import {getCategory} from '../../data/categories';
import {formatZoneName} from '../../utils/eventTime';
import {formatQuantity} from '../../utils/format';
import {formatLocalDate, formatWallClock} from '../../utils/time';

export const FIELD_LABELS = {
  title: 'Title',
  description: 'Description',
  categoryId: 'Category',
  startAt: 'Starts',
  endAt: 'Ends',
  timeZone: 'Time zone',
  venueName: 'Venue',
  address: 'Address',
  pin: 'Pin',
  capacity: 'Capacity',
  priceText: 'Price',
  images: 'Cover images',
};

function formatTime(wallClock) {
  const isThisYear = wallClock.startsWith(formatLocalDate(Date.now(), 'yyyy'));
  return formatWallClock(
    wallClock,
    isThisYear ? 'MMM d, h:mm a' : 'MMM d, yyyy, h:mm a',
  );
}

/** Format a form value for display; empty for an empty value. */
export function formatFieldValue(name, value) {
  if (!value) {
    return '';
  }
  switch (name) {
    case 'categoryId':
      return getCategory(value).name;
    case 'startAt':
    case 'endAt':
      return formatTime(value);
    case 'timeZone':
      return formatZoneName(value);
    case 'pin':
      return `${value.lat.toFixed(4)}, ${value.lng.toFixed(4)}`;
    case 'images':
      return formatQuantity(value.length, 'image');
    default:
      return value;
  }
}
