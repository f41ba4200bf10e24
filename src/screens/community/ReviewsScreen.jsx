import {
  EmptyState,
  Header,
  ListSkeleton,
  PagedList,
  Screen,
} from '../../components/ui';
import {useOrganizerProfile} from '../../hooks/useOrganizer';
import {useOrganizerReviews} from '../../hooks/useReviews';
import {RatingSummary} from './RatingSummary';
import {ReviewCard} from './ReviewCard';
import {WriteReviewButton} from './WriteReviewButton';

export function ReviewsScreen({navigation, route}) {
  const {organizerId} = route.params;
  const {data: organizer} = useOrganizerProfile(organizerId);
  const {query, reviews} = useOrganizerReviews(organizerId);

  return (
    <Screen>
      <Header
        title="Reviews"
        onBack={navigation.goBack}
        actions={
          <WriteReviewButton
            organizerId={organizerId}
            label="Write"
            variant="accent"
          />
        }
      />
      <PagedList
        query={query}
        items={reviews}
        skeleton={<ListSkeleton imageSize={52} />}
        renderItem={({item}) => <ReviewCard key={item.id} review={item} />}
        header={organizer && <RatingSummary organizer={organizer} />}
        emptyState={
          <EmptyState
            illustration="star"
            title="No reviews yet"
            message="Reviews appear here after an event has ended."
          />
        }
      />
    </Screen>
  );
}
