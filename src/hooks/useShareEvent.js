import {usePlatform} from '../context/PlatformContext';
import {recordShare} from '../services/eventService';
import {formatEventSchedule} from '../utils/eventTime';
import {showToast} from '../utils/toast';

function buildShareMessage(event) {
  const {dateLine, timeLine} = formatEventSchedule(event);
  return `${event.title} at ${event.venueName}, ${dateLine}, ${timeLine}`;
}

/** Return a function that opens the share sheet with an event's `shareUrl`. */
export function useShareEvent() {
  const {share} = usePlatform();

  return async event => {
    // Sharing works offline; only the challenge progress is then lost.
    Promise.allSettled([recordShare(event.id)]);
    try {
      await share.shareLink({
        title: event.title,
        message: buildShareMessage(event),
        url: event.shareUrl,
      });
    } catch {
      showToast('Sharing didn’t work. Please try again.', {type: 'error'});
    }
  };
}
