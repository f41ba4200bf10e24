import {recordShare} from '../services/eventService';
import {formatEventSchedule} from '../utils/eventTime';
import {useShareLink} from './useShareLink';

function buildShareMessage(event) {
  const {dateLine, timeLine} = formatEventSchedule(event);
  return `${event.title} at ${event.venueName}, ${dateLine}, ${timeLine}`;
}

/** Return a function that opens the share sheet with an event's `shareUrl`. */
export function useShareEvent() {
  const shareLink = useShareLink();

  return event => {
    // Sharing works offline; only the challenge progress is then lost.
    Promise.allSettled([recordShare(event.id)]);
    shareLink({
      title: event.title,
      message: buildShareMessage(event),
      url: event.shareUrl,
    });
  };
}
