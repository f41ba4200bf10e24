import {StyleSheet} from 'react-native';
import {Icon, Row, Text} from '../../components/ui';
import {spacing} from '../../theme';
import {formatQuantity, joinDetails} from '../../utils/format';

export function formatRating({rating, reviewCount}) {
  return rating === null
    ? 'No reviews yet'
    : joinDetails(rating.toFixed(1), formatQuantity(reviewCount, 'review'));
}

export function OrganizerRating({organizer}) {
  return (
    <Row gap={spacing.xs}>
      {organizer.rating !== null && <Icon name="star" size={14} color="star" />}
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {formatRating(organizer)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {flexShrink: 1},
});
