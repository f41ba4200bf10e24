import {StyleSheet} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {
  EmptyState,
  Header,
  QueryFallback,
  RefreshStatus,
  Screen,
  ScreenScrollView,
} from '../../components/ui';
import {useEvent, useRecordEventView} from '../../hooks/useEvent';
import {useOpenTab} from '../../hooks/useOpenTab';
import {spacing} from '../../theme';
import {EventActionBar} from './EventActionBar';
import {EventDetailContent} from './EventDetailContent';
import {EventDetailSkeleton} from './EventDetailSkeleton';
import {EventTopBar} from './EventTopBar';

// A link with a malformed id is answered with 422.
const NOT_FOUND_STATUSES = [404, 422];

export function EventDetailScreen({navigation, route}) {
  const {eventId} = route.params;
  const query = useEvent(eventId);
  const openTab = useOpenTab();
  const scrollY = useSharedValue(0);
  useRecordEventView(eventId);

  const event = query.data;
  const isNotFound = NOT_FOUND_STATUSES.includes(query.error?.status);
  const goBack = () => navigation.goBack();

  if (isNotFound || !event) {
    return (
      <Screen>
        <Header title="Event" onBack={goBack} />
        <ScreenScrollView>
          {isNotFound ? (
            <EmptyState
              illustration="magnifier"
              title="This event isn’t available"
              message="It may have been removed, or the link may be wrong."
              action={{
                label: 'Find other events',
                onPress: () => openTab('Discover'),
              }}
            />
          ) : (
            <QueryFallback query={query} skeleton={<EventDetailSkeleton />} />
          )}
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen>
      <EventTopBar event={event} scrollY={scrollY} onBack={goBack} />
      <ScreenScrollView
        onRefresh={query.refetch}
        onScroll={({nativeEvent}) => scrollY.set(nativeEvent.contentOffset.y)}
        scrollEventThrottle={16}
        contentStyle={styles.content}>
        <EventDetailContent
          event={event}
          isLoading={query.isPlaceholderData}
          statusBanner={<RefreshStatus query={query} />}
        />
      </ScreenScrollView>
      <EventActionBar event={event} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {padding: 0, paddingBottom: spacing.xl},
});
