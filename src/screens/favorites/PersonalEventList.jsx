import {useNavigation} from '@react-navigation/native';
import {EventList} from '../../components/events/EventList';
import {EmptyState} from '../../components/ui';
import {useNow} from '../../hooks/useNow';
import {
  getTenseSectionTitle,
  sortUpcomingFirst,
} from '../../utils/eventSections';

/** Upcoming events, then past ones. `emptyState` is EmptyState's props. */
export function PersonalEventList({query, emptyState, renderEvent}) {
  const navigation = useNavigation();
  const now = useNow();
  const action = {
    label: 'Discover events',
    onPress: () => navigation.navigate('Discover'),
  };

  return (
    <EventList
      query={query}
      events={sortUpcomingFirst(query.data ?? [], now)}
      getSectionTitle={event => getTenseSectionTitle(event, now)}
      renderEvent={renderEvent}
      emptyState={<EmptyState {...emptyState} action={action} />}
    />
  );
}
