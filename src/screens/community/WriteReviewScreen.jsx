import {Header, Screen} from '../../components/ui';
import {NewReview} from './NewReview';
import {ReviewForm} from './ReviewForm';

export function WriteReviewScreen({navigation, route}) {
  const {organizerId, eventId, review} = route.params;

  return (
    <Screen>
      <Header
        title={review ? 'Edit review' : 'Write review'}
        onClose={navigation.goBack}
      />
      {review ? (
        <ReviewForm
          review={review}
          events={[{id: review.eventId, title: review.eventTitle}]}
        />
      ) : (
        <NewReview organizerId={organizerId} eventId={eventId} />
      )}
    </Screen>
  );
}
