import {View} from 'react-native';
import {useIsOnline} from '../../hooks/useIsOnline';
import {getErrorMessage} from '../../services/ApiError';
import {EmptyState} from './EmptyState';
import {ListSkeleton} from './ListSkeleton';

/** What to show while `query` has no data: offline, error, or `skeleton`. */
export function QueryFallback({query, skeleton = <ListSkeleton />}) {
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        illustration="satellite"
        title="You’re offline"
        message="This will load by itself as soon as you’re connected again."
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        illustration="construction"
        title="That didn’t load"
        message={getErrorMessage(query.error)}
        action={{label: 'Retry', onPress: () => query.refetch()}}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {skeleton}
    </View>
  );
}
