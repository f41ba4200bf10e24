import {EventList} from '../../components/events/EventList';
import {NotificationButton} from '../../components/NotificationButton';
import {EmptyState, Header, Screen} from '../../components/ui';
import {useUnsyncedDrafts} from '../../hooks/useDrafts';
import {useManagedEvents} from '../../hooks/useManagedEvents';
import {useNow} from '../../hooks/useNow';
import {ManagedEventRow} from './ManagedEventRow';
import {buildManagedRows, getSectionTitle} from './managedEventRows';
import {NewEventButton} from './NewEventButton';

export function OrganizerEventsScreen({navigation}) {
  const query = useManagedEvents();
  const localDrafts = useUnsyncedDrafts();
  const now = useNow();

  return (
    <Screen>
      <Header
        title="Events"
        actions={
          <>
            <NotificationButton />
            <NewEventButton />
          </>
        }
      />
      <EventList
        query={query}
        events={buildManagedRows(localDrafts, query.data ?? [], now)}
        getSectionTitle={getSectionTitle}
        renderEvent={row => <ManagedEventRow row={row} />}
        emptyState={
          <EmptyState
            illustration="calendar"
            title="No events yet"
            message="Your drafts and published events will be listed here."
            action={{
              label: 'Create an event',
              onPress: () => navigation.navigate('EventEditor'),
            }}
          />
        }
      />
    </Screen>
  );
}
