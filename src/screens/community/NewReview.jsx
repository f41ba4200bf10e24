import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {EmptyState, ListSkeleton, QueryScrollView} from '../../components/ui';
import {useOwnReviews} from '../../hooks/useReviews';
import {ReviewForm} from './ReviewForm';

function selectEvents(reviewableEvents, eventId) {
  const event = reviewableEvents.find(({id}) => id === eventId);
  return event ? [event] : reviewableEvents;
}

/** The form for `eventId`, or with a choice of events when that is not reviewable. */
export function NewReview({organizerId, eventId}) {
  const navigation = useNavigation();
  // The cached events may lack `eventId`, so the form waits for a fresh copy.
  const query = useOwnReviews(organizerId, {refetchOnMount: 'always'});
  const data = query.isFetching ? undefined : query.data;
  // Fixed once loaded, so that a refetch cannot remove the form and its text.
  const [events, setEvents] = useState(null);
  if (!events && data?.reviewableEvents.length) {
    setEvents(selectEvents(data.reviewableEvents, eventId));
  }

  if (events) {
    return <ReviewForm events={events} />;
  }
  return (
    <QueryScrollView
      query={{...query, data}}
      skeleton={<ListSkeleton rowCount={2} />}>
      {() => (
        <EmptyState
          illustration="star"
          title="Nothing to review"
          message="You can review each event that you joined once, after it has ended."
          action={{label: 'Go back', onPress: navigation.goBack}}
        />
      )}
    </QueryScrollView>
  );
}
