import {Notice} from '../../components/ui';
import {useNow} from '../../hooks/useNow';
import {getAvailability} from '../../utils/eventAvailability';

export function EventStateNotice({event}) {
  const availability = getAvailability(event, useNow());

  if (availability === 'cancelled') {
    return (
      <Notice
        tone="danger"
        icon="close-circle-outline"
        title="This event was cancelled"
        message="It won’t take place. Coins spent on an open draw were refunded."
      />
    );
  }
  if (event.hasChangesInReview && availability !== 'ended') {
    return (
      <Notice
        icon="time-outline"
        title="Changes in review"
        message={
          event.isOwn
            ? 'Others see the last approved details until your changes are approved.'
            : 'These are the last approved details. Anyone who has joined keeps their spot.'
        }
      />
    );
  }
  return null;
}
