import {StyleSheet} from 'react-native';
import {Badge, Card, Divider, Row, Text} from '../../components/ui';
import {getCategory} from '../../data/categories';
import {useNow} from '../../hooks/useNow';
import {spacing} from '../../theme';
import {getAvailabilityBadge, isPublic} from '../../utils/eventAvailability';
import {isLive} from '../../utils/eventTime';
import {OrganizerRow} from './OrganizerRow';
import {ScheduleRow} from './ScheduleRow';
import {VenueRow} from './VenueRow';

export function EventSummaryCard({event, isPreview}) {
  const now = useNow();
  const category = getCategory(event.categoryId);
  const availabilityBadge = !isPreview && getAvailabilityBadge(event, now);

  return (
    <Card style={styles.card}>
      <Row isWrapping gap={spacing.sm}>
        {isLive(event, now) && <Badge label="Live now" tone="live" />}
        {category && <Badge label={category.name} image={category.image} />}
        {event.priceText ? (
          <Badge label={event.priceText} icon="pricetag-outline" />
        ) : null}
        {availabilityBadge && <Badge {...availabilityBadge} />}
      </Row>
      <Text role="heading" variant="title">
        {event.title || 'Untitled event'}
      </Text>
      {event.startAt && event.endAt ? (
        <ScheduleRow
          event={event}
          hasCalendarButton={!isPreview && isPublic(event)}
        />
      ) : null}
      {event.venueName ? <VenueRow event={event} /> : null}
      <Divider />
      <OrganizerRow organizer={event.organizer} isPreview={isPreview} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
});
