import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  EmptyState,
  Header,
  RefreshStatus,
  Screen,
  ScreenScrollView,
  QueryFallback,
} from '../../components/ui';
import {
  useOrganizerProfile,
  useRefreshOrganizer,
} from '../../hooks/useOrganizer';
import {spacing} from '../../theme';
import {OrganizerEvents} from './OrganizerEvents';
import {OrganizerHeader} from './OrganizerHeader';
import {OrganizerProfileSkeleton} from './OrganizerProfileSkeleton';
import {OrganizerReviews} from './OrganizerReviews';
import {OrganizerStatsCard} from './OrganizerStatsCard';
import {OrganizerTopBar} from './OrganizerTopBar';

const COLLAPSE_OFFSET = 16;

export function OrganizerProfileScreen({navigation, route}) {
  const {organizerId} = route.params;
  const query = useOrganizerProfile(organizerId);
  const refresh = useRefreshOrganizer(organizerId);
  const [isScrolled, setIsScrolled] = useState(false);
  const organizer = query.data;
  const isUnavailable = query.error?.status === 404;

  if (!organizer || isUnavailable) {
    return (
      <Screen>
        <Header title="Organizer" onBack={navigation.goBack} />
        <ScreenScrollView onRefresh={refresh}>
          {isUnavailable ? (
            <EmptyState
              illustration="compass"
              title="This profile isn’t available"
              message="The organizer may have left Hereabouts."
              action={{label: 'Go back', onPress: navigation.goBack}}
            />
          ) : (
            <QueryFallback
              query={query}
              skeleton={<OrganizerProfileSkeleton />}
            />
          )}
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenScrollView
        onRefresh={refresh}
        onScroll={({nativeEvent}) =>
          setIsScrolled(nativeEvent.contentOffset.y > COLLAPSE_OFFSET)
        }
        scrollEventThrottle={32}
        contentStyle={styles.content}>
        <OrganizerHeader organizer={organizer} />
        <View style={styles.sections}>
          <OrganizerStatsCard organizer={organizer} />
          <RefreshStatus query={query} />
          {!organizer.isBlocked && (
            <>
              <OrganizerEvents organizerId={organizerId} />
              <OrganizerReviews organizer={organizer} />
            </>
          )}
        </View>
      </ScreenScrollView>
      <OrganizerTopBar organizer={organizer} isSolid={isScrolled} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: 0, paddingTop: 0, paddingHorizontal: 0},
  sections: {gap: spacing.md, paddingHorizontal: spacing.lg},
});
