import {StyleSheet, View} from 'react-native';
import {
  BottomBar,
  Card,
  Header,
  Notice,
  QueryFallback,
  RefreshStatus,
  Screen,
  ScreenScrollView,
  Text,
} from '../../components/ui';
import {useEvent} from '../../hooks/useEvent';
import {radii, spacing} from '../../theme';
import {EventDetailContent} from '../event/EventDetailContent';
import {EventDetailSkeleton} from '../event/EventDetailSkeleton';
import {EventChangeList} from './EventChangeList';
import {EventDecisionButtons} from './EventDecisionButtons';

/** `approvedValues` is set for an edit of a published event. */
export function ModerationPreviewScreen({navigation, route}) {
  const {eventId, approvedValues} = route.params;
  const query = useEvent(eventId);
  const event = query.isPlaceholderData ? undefined : query.data;
  const goBack = () => navigation.goBack();

  if (!event) {
    return (
      <Screen>
        <Header title="Preview" onBack={goBack} />
        <ScreenScrollView>
          <QueryFallback query={query} skeleton={<EventDetailSkeleton />} />
        </ScreenScrollView>
      </Screen>
    );
  }

  const isWaiting = event.status === 'submitted';
  const statusBanner = (
    <>
      <RefreshStatus query={query} />
      {!isWaiting && <Notice message="This event has left the queue." />}
      {isWaiting && approvedValues && (
        <Card style={styles.changes}>
          <Text role="heading" variant="heading">
            What changed
          </Text>
          <EventChangeList oldValues={approvedValues} newValues={event} />
        </Card>
      )}
    </>
  );
  return (
    <Screen>
      <View style={styles.header}>
        <Header title="Preview" onBack={goBack} />
      </View>
      <ScreenScrollView onRefresh={query.refetch} contentStyle={styles.content}>
        <EventDetailContent
          event={event}
          isPreview
          statusBanner={statusBanner}
        />
      </ScreenScrollView>
      {isWaiting && (
        <BottomBar>
          <EventDecisionButtons
            event={event}
            onDecided={goBack}
            style={styles.buttons}
          />
        </BottomBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The photo fills the header's rounded corners.
  header: {zIndex: 1, marginBottom: -radii.sheet},
  content: {padding: 0, paddingBottom: spacing.xl},
  changes: {gap: spacing.sm},
  buttons: {flex: 1},
});
