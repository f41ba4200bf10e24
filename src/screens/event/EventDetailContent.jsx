import {StyleSheet, View} from 'react-native';
import {VenueMap} from '../../components/map/VenueMap';
import {SectionTitle, Skeleton, Text} from '../../components/ui';
import {useIsOnline} from '../../hooks/useIsOnline';
import {spacing} from '../../theme';
import {joinDetails} from '../../utils/format';
import {OrganizerReviews} from '../community/OrganizerReviews';
import {DrawCard} from '../draws/DrawCard';
import {AnnouncementList} from './AnnouncementList';
import {EventHero, HERO_OVERLAP} from './EventHero';
import {EventStateNotice} from './EventStateNotice';
import {EventSummaryCard} from './EventSummaryCard';

/**
 * Event detail without its bars, for a scroll view that has no padding.
 * `isPreview` leaves out the actions and reviews; the event may then be an
 * incomplete draft. With `isLoading`, it has only the fields of a card.
 */
export function EventDetailContent({
  event,
  isPreview = false,
  isLoading = false,
  statusBanner,
}) {
  const isOnline = useIsOnline();
  const {lat, lng} = event;

  return (
    <View>
      <EventHero event={event} isPreview={isPreview} />
      <View style={styles.sections}>
        <EventSummaryCard event={event} isPreview={isPreview} />
        {statusBanner}
        {!isPreview && <EventStateNotice event={event} />}
        <AnnouncementList announcements={event.announcements ?? []} />
        <DrawCard event={event} isPreview={isPreview} />
        {isLoading && isOnline && (
          <View accessible aria-label="Loading" style={styles.section}>
            <Skeleton width="25%" height={18} />
            <Skeleton />
            <Skeleton width="70%" />
          </View>
        )}
        {event.description ? (
          <View style={styles.section}>
            <SectionTitle title="About" />
            <Text selectable color="textSecondary" style={styles.paragraph}>
              {event.description}
            </Text>
          </View>
        ) : null}
        {!isLoading && typeof lat === 'number' && (
          <View style={styles.section}>
            <SectionTitle title="Where" />
            <Text selectable color="textSecondary" style={styles.paragraph}>
              {joinDetails(event.venueName, event.address)}
            </Text>
            <VenueMap position={{lat, lng}} style={styles.map} />
          </View>
        )}
        {!isLoading && !isPreview && (
          <OrganizerReviews organizer={event.organizer} eventId={event.id} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: {
    gap: spacing.md,
    marginTop: -HERO_OVERLAP,
    paddingHorizontal: spacing.lg,
  },
  section: {gap: 6},
  paragraph: {paddingHorizontal: spacing.xs, lineHeight: 22},
  map: {height: 140, marginTop: spacing.xs},
});
