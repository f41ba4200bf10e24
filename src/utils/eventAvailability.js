import {hasEnded} from './eventTime';
import {formatCount, formatOrdinal, formatQuantity} from './format';

const FEW_SPOTS_LIMIT = 10;

/**
 * The viewer's standing with an event, by precedence: 'cancelled', 'ended',
 * 'joined', 'waitlisted', 'inReview', 'full' or 'open'.
 */
export function getAvailability(event, now) {
  if (event.status === 'cancelled') {
    return 'cancelled';
  }
  if (hasEnded(event, now)) {
    return 'ended';
  }
  if (event.isJoined) {
    return 'joined';
  }
  if (event.waitlistPosition) {
    return 'waitlisted';
  }
  if (event.status !== 'published') {
    return 'inReview';
  }
  return countFreeSpots(event) <= 0 ? 'full' : 'open';
}

/** Whether the event has a public page, as it has once it was published. */
export function isPublic({status, hasChangesInReview}) {
  return ['published', 'cancelled'].includes(status) || hasChangesInReview;
}

function countFreeSpots({capacity, joinCount}) {
  return (capacity ?? Infinity) - joinCount;
}

/** "54 going", or null when nobody has joined. */
export function formatJoinCount({joinCount}) {
  return joinCount > 0 ? `${formatCount(joinCount)} going` : null;
}

/** Return Badge props, or null when there is nothing to point out. */
export function getAvailabilityBadge(event, now) {
  const freeSpotCount = countFreeSpots(event);
  switch (getAvailability(event, now)) {
    case 'cancelled':
      return {label: 'Cancelled', tone: 'danger'};
    case 'ended':
      return {label: 'Ended'};
    case 'joined':
      return {label: 'Going', tone: 'success'};
    case 'waitlisted':
      return {
        label: `Waitlist · ${formatOrdinal(event.waitlistPosition)}`,
        tone: 'accent',
      };
    case 'full':
      return {label: 'Full', tone: 'danger'};
    case 'open':
      return freeSpotCount <= FEW_SPOTS_LIMIT
        ? {
            label: `${formatQuantity(freeSpotCount, 'spot')} left`,
            tone: 'danger',
          }
        : null;
    default:
      return null;
  }
}
