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
        message={
          event.draw?.status === 'cancelled'
            ? 'It won’t take place. Coins spent on its draw were refunded.'
            : 'It won’t take place.'
        }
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
