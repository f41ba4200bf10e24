import {EmptyState, ListSkeleton, PagedList} from '../../components/ui';
import {useModerationList} from '../../hooks/useModeration';
import {ReportCard} from './ReportCard';

export function ReportQueue() {
  const query = useModerationList('reports');

  return (
    <PagedList
      query={query}
      skeleton={<ListSkeleton imageSize={56} />}
      renderItem={({item}) => <ReportCard key={item.id} report={item} />}
      emptyState={
        <EmptyState
          illustration="shield"
          title="No open reports"
          message="Reported reviews, events, profiles and draws appear here."
          action={{label: 'Check again', onPress: () => query.refetch()}}
        />
      }
    />
  );
}
