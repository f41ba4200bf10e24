import {
  EmptyState,
  Header,
  PagedList,
  Screen,
  SectionTitle,
} from '../../components/ui';
import {useUnsyncedDrafts} from '../../hooks/useDrafts';
import {useManagedEvents} from '../../hooks/useManagedEvents';
import {useNow} from '../../hooks/useNow';
import {NotificationButton} from '../notifications/NotificationButton';
import {buildSectionRows} from './eventSections';
import {ManagedEventRow} from './ManagedEventRow';
import {NewEventButton} from './NewEventButton';

function renderRow({item}) {
  return item.sectionTitle ? (
    <SectionTitle title={item.sectionTitle} />
  ) : (
    <ManagedEventRow row={item} />
  );
}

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
      <PagedList
        query={query}
        items={buildSectionRows(localDrafts, query.data ?? [], now)}
        renderItem={renderRow}
        getItemType={item => (item.sectionTitle ? 'section' : 'event')}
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
