import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Button, SectionTitle, Text} from '../../components/ui';
import {useOrganizerReviews} from '../../hooks/useReviews';
import {spacing} from '../../theme';
import {ReviewCard} from './ReviewCard';
import {SectionEmptyState} from './SectionEmptyState';
import {SectionFallback} from './SectionFallback';
import {WriteReviewButton} from './WriteReviewButton';

const PREVIEW_COUNT = 3;
const ELIGIBILITY_MESSAGE = 'Only people who went to an event can review it.';

/** The reviews section. "Write review" preselects `eventId` when it can. */
export function OrganizerReviews({organizer, eventId}) {
  const navigation = useNavigation();
  const organizerId = organizer.id;
  const {query, reviews} = useOrganizerReviews(organizerId);

  return (
    <View style={styles.section}>
      <SectionTitle title="Reviews">
        <WriteReviewButton organizerId={organizerId} eventId={eventId} />
      </SectionTitle>
      {!reviews && (
        <SectionFallback query={query} subject="reviews" imageSize={52} />
      )}
      {reviews?.length === 0 && (
        <SectionEmptyState
          illustration="star"
          title="No reviews yet"
          message={ELIGIBILITY_MESSAGE}
        />
      )}
      {reviews?.slice(0, PREVIEW_COUNT).map(review => (
        <ReviewCard key={review.id} review={review} />
      ))}
      {reviews?.length > PREVIEW_COUNT && (
        <Button
          label="See all reviews"
          variant="secondary"
          isSmall
          onPress={() => navigation.navigate('Reviews', {organizerId})}
        />
      )}
      {reviews?.length > 0 && (
        <Text variant="caption" color="textSecondary" isCentered>
          {ELIGIBILITY_MESSAGE}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.md},
});
