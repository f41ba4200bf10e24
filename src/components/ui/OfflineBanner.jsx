import {isToday} from 'date-fns/isToday';
import {useIsOnline} from '../../hooks/useIsOnline';
import {formatLocalDate} from '../../utils/time';
import {Notice} from './Notice';

function buildMessage(updatedAt) {
  if (!updatedAt) {
    return 'You’re offline.';
  }
  const pattern = isToday(updatedAt) ? 'h:mm a' : 'MMM d';
  return `You’re offline. Last updated ${formatLocalDate(updatedAt, pattern)}.`;
}

/** Renders nothing online. `updatedAt` is the query's `dataUpdatedAt`. */
export function OfflineBanner({updatedAt, style}) {
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }
  return (
    <Notice
      icon="cloud-offline-outline"
      message={buildMessage(updatedAt)}
      style={style}
    />
  );
}
