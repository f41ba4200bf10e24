import {useIsOnline} from '../../hooks/useIsOnline';
import {Notice} from './Notice';
import {OfflineBanner} from './OfflineBanner';

/** Says that the data of `query` is stale: offline, or its refetch failed. */
export function RefreshStatus({query, style}) {
  const isOnline = useIsOnline();

  if (isOnline && query.isRefetchError) {
    return (
      <Notice
        icon="alert-circle-outline"
        message="This may be out of date."
        action={{label: 'Retry', onPress: () => query.refetch()}}
        style={style}
      />
    );
  }
  return <OfflineBanner updatedAt={query.dataUpdatedAt} style={style} />;
}
