import {useState} from 'react';
import {EventRow} from '../../components/events/EventRow';
import {Button, SectionTitle, ShowMoreButton} from '../../components/ui';
import {useOrganizerEvents} from '../../hooks/useOrganizer';
import {SectionEmptyState} from './SectionEmptyState';
import {SectionFallback} from './SectionFallback';

// Few enough that the reviews below stay within reach.
const PREVIEW_COUNT = 3;

export function OrganizerEvents({organizerId}) {
  const query = useOrganizerEvents(organizerId);
  const [isExpanded, setIsExpanded] = useState(false);
  const events = query.data;
  const isTruncated = !isExpanded && events?.length > PREVIEW_COUNT;
  const shownEvents = isTruncated ? events.slice(0, PREVIEW_COUNT) : events;

  return (
    <>
      <SectionTitle title="Upcoming events" />
      {!events && <SectionFallback query={query} subject="events" />}
      {events?.length === 0 && (
        <SectionEmptyState
          illustration="calendar"
          title="Nothing planned right now"
          message="Followers hear about each new event."
        />
      )}
      {shownEvents?.map(event => (
        <EventRow key={event.id} event={event} />
      ))}
      {isTruncated ? (
        <Button
          label="See all events"
          variant="secondary"
          isSmall
          onPress={() => setIsExpanded(true)}
        />
      ) : (
        <ShowMoreButton query={query} />
      )}
    </>
  );
}
