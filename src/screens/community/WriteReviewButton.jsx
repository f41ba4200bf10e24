import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/ui';
import {useOwnReviews} from '../../hooks/useReviews';

/** Renders only while the user has an event of this organizer to review. */
export function WriteReviewButton({organizerId, eventId, ...props}) {
  const navigation = useNavigation();
  const {data} = useOwnReviews(organizerId);

  if (!data?.reviewableEvents.length) {
    return null;
  }
  return (
    <Button
      label="Write review"
      aria-label="Write review"
      icon="create-outline"
      variant="secondary"
      isSmall
      onPress={() => navigation.navigate('WriteReview', {organizerId, eventId})}
      {...props}
    />
  );
}
