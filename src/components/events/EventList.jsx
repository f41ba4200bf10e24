import {PagedList, SectionTitle} from '../ui';
import {EventRow} from './EventRow';

function insertSectionRows(events, getSectionTitle) {
  return events.flatMap((event, index) => {
    const sectionTitle = getSectionTitle(event);
    const isFirstInSection =
      index === 0 || sectionTitle !== getSectionTitle(events[index - 1]);
    return isFirstInSection
      ? [{id: `section-${event.id}`, sectionTitle}, event]
      : [event];
  });
}

function renderEventRow(event) {
  return <EventRow event={event} />;
}

/** A PagedList of `events`, with a heading where `getSectionTitle` changes. */
export function EventList({
  query,
  events = query.data ?? [],
  getSectionTitle,
  renderEvent = renderEventRow,
  ...props
}) {
  return (
    <PagedList
      query={query}
      items={insertSectionRows(events, getSectionTitle)}
      getItemType={item => (item.sectionTitle ? 'section' : 'event')}
      renderItem={({item}) =>
        item.sectionTitle ? (
          <SectionTitle title={item.sectionTitle} />
        ) : (
          renderEvent(item)
        )
      }
      {...props}
    />
  );
}
