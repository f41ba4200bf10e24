import {countNumbers} from './drawVerification';
import {formatNumber, formatQuantity} from './format';
import {formatDuration} from './time';

export const CANCEL_REASON_LABELS = {
  event_cancelled: 'Event cancelled',
  event_not_published: 'Event wasn’t published at closing',
  no_entries: 'No valid entries',
  moderation: 'Removed by a moderator',
};

export function formatCoins(count) {
  return formatQuantity(count, 'coin');
}

export function formatEntries(count) {
  return formatQuantity(count, 'entry', 'entries');
}

/** "3, 249–250". Adjacent purchases read as one range. */
export function formatRanges(ranges) {
  const spans = [];
  for (const {firstNumber, count} of ranges) {
    const previousSpan = spans.at(-1);
    if (previousSpan?.last === firstNumber - 1) {
      previousSpan.last += count;
    } else {
      spans.push({first: firstNumber, last: firstNumber + count - 1});
    }
  }
  return spans
    .map(({first, last}) => (first === last ? first : `${first}–${last}`))
    .join(', ');
}

/** The viewer's odds, "1 in 124", after `addedCount` more entries. */
export function formatOdds(draw, addedCount = 0) {
  const entryCount = draw.viewer.entryCount + addedCount;
  if (entryCount === 0) {
    return '–';
  }
  const validCount =
    draw.totalEntries - countNumbers(draw.voidedRanges) + addedCount;
  const ratio = validCount / entryCount;
  // Rounding up never overstates the chance.
  const rounded =
    ratio < 10
      ? Math.ceil((validCount * 10) / entryCount) / 10
      : Math.ceil(ratio);
  return `1 in ${formatNumber(rounded)}`;
}

/** The server's status, or 'closed' once the device's clock passes `closesAt`. */
export function getDrawStatus(draw, now) {
  const isDue = draw.status === 'open' && Date.parse(draw.closesAt) <= now;
  return isDue ? 'closed' : draw.status;
}

export function formatDrawStatus(draw, now) {
  return {
    open: `Closes in ${formatDuration(Date.parse(draw.closesAt) - now)}`,
    closed: 'Picking the winner',
    drawn: 'Winner picked',
    cancelled: 'Cancelled',
  }[getDrawStatus(draw, now)];
}

/** The most entries that the per-user limit and the balance allow now. */
export function getMaxEntryCount(draw, user) {
  return Math.min(
    draw.maxEntriesPerUser - draw.viewer.entryCount,
    Math.floor(user.coinBalance / draw.entryCost),
  );
}

/** Return why `user` cannot enter, as `{title, message, canEarnCoins?}`, or null. */
export function getEntryRestriction(draw, user, now) {
  const status = getDrawStatus(draw, now);
  if (status === 'cancelled') {
    const message = 'Any coins you spent on it are back in your balance.';
    return {title: 'This draw was cancelled', message};
  }
  if (status !== 'open') {
    const message = 'It takes no more entries. Results appear in My entries.';
    return {title: 'This draw has closed', message};
  }
  if (!draw.isEventPublished) {
    const message =
      'It takes entries again once its event is back on Discover.';
    return {title: 'This draw is paused', message};
  }
  if (user.id === draw.organizerId || user.role === 'moderator') {
    const message = 'Its organizer and moderators can’t take part.';
    return {title: 'You can’t enter this draw', message};
  }
  if (draw.viewer.entryCount >= draw.maxEntriesPerUser) {
    const message = `Each person can have ${formatEntries(draw.maxEntriesPerUser)} in this draw. Good luck!`;
    return {title: 'You’ve reached the limit', message};
  }
  if (user.coinBalance < draw.entryCost) {
    const message = `An entry costs ${formatCoins(draw.entryCost)} and you have ${user.coinBalance}. Daily challenges earn more.`;
    return {title: 'Not enough coins', message, canEarnCoins: true};
  }
  return null;
}
