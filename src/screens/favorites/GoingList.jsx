import {EventRow} from '../../components/events/EventRow';
import {useJoinedEvents} from '../../hooks/useParticipation';
import {PersonalEventList} from './PersonalEventList';
import {ReviewInvitation} from './ReviewInvitation';

const EMPTY_STATE = {
  illustration: 'tickets',
  title: 'No plans yet',
  message:
    'Join an event and it shows up here, with a reminder before it starts.',
};

function renderJoinedEvent(event) {
  return (
    <EventRow event={event}>
      {event.canReview && <ReviewInvitation event={event} />}
    </EventRow>
  );
}

export function GoingList() {
  const query = useJoinedEvents();
  return (
    <PersonalEventList
      query={query}
      emptyState={EMPTY_STATE}
      renderEvent={renderJoinedEvent}
    />
  );
}
