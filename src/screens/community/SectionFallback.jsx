import {View} from 'react-native';
import {ListSkeleton, Notice} from '../../components/ui';
import {useIsOnline} from '../../hooks/useIsOnline';

/** What a section shows while `query` has no data. `subject` is a plural noun. */
export function SectionFallback({query, subject, imageSize}) {
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <Notice
        tone="neutral"
        icon="cloud-offline-outline"
        message={`The ${subject} will load when you’re back online.`}
      />
    );
  }
  if (query.isError) {
    return (
      <Notice
        icon="alert-circle-outline"
        message={`The ${subject} didn’t load.`}
        action={{label: 'Retry', onPress: () => query.refetch()}}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={`Loading ${subject}`}>
      <ListSkeleton rowCount={1} imageSize={imageSize} />
    </View>
  );
}
