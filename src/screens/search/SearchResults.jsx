import {Keyboard} from 'react-native';
import {EventList} from '../../components/events/EventList';
import {EventRow} from '../../components/events/EventRow';
import {EmptyState} from '../../components/ui';
import {useEventSearch} from '../../hooks/useEventFeed';
import {useNow} from '../../hooks/useNow';
import {getDaySectionTitle} from '../../utils/eventSections';
import {MAX_RADIUS_KM} from '../../utils/filters';

export function SearchResults({searchText, onOpenEvent, onClear}) {
  const now = useNow();
  const query = useEventSearch(searchText);

  function handleOpen() {
    Keyboard.dismiss();
    onOpenEvent();
  }

  return (
    <EventList
      key={searchText}
      query={query}
      getSectionTitle={event => getDaySectionTitle(event, now)}
      renderEvent={event => <EventRow event={event} onOpen={handleOpen} />}
      emptyState={
        <EmptyState
          illustration="magnifier"
          title="No events found"
          message={`Nothing within ${MAX_RADIUS_KM} km matches that. Try fewer or different words.`}
          action={{label: 'Start over', onPress: onClear}}
        />
      }
    />
  );
}
