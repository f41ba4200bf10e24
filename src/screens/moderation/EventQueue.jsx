import {EmptyState, PagedList} from '../../components/ui';
import {useModerationList} from '../../hooks/useModeration';
import {QueuedEventCard} from './QueuedEventCard';

export function EventQueue() {
  const query = useModerationList('events');

  return (
    <PagedList
      query={query}
      renderItem={({item}) => <QueuedEventCard key={item.id} event={item} />}
      emptyState={
        <EmptyState
          illustration="checkMark"
          title="All caught up"
          message="No events are waiting for review."
          action={{label: 'Check again', onPress: () => query.refetch()}}
        />
      }
    />
  );
}
