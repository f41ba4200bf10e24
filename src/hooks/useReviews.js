import {useQuery} from '@tanstack/react-query';
import {useAuth} from '../context/AuthContext';
import {
  EVENTS_KEY,
  FOLLOWS_KEY,
  ORGANIZERS_KEY,
  REVIEWS_KEY,
} from '../services/queryKeys';
import {
  createReview,
  deleteReview,
  fetchOwnReviews,
  fetchReviews,
  updateReview,
} from '../services/reviewService';
import {useApiMutation} from './useApiMutation';
import {usePagedQuery} from './usePagedQuery';

// Event cards carry the organizer's rating and the invitation to review.
const REVIEW_KEYS = [REVIEWS_KEY, ORGANIZERS_KEY, EVENTS_KEY, FOLLOWS_KEY];

export function useOwnReviews(organizerId, options) {
  const {user} = useAuth();
  return useQuery({
    queryKey: [...REVIEWS_KEY, 'own', organizerId],
    queryFn: () => fetchOwnReviews(organizerId),
    enabled: user !== null,
    ...options,
  });
}

/** `reviews` starts with the user's own, so that they are easy to find again. */
export function useOrganizerReviews(organizerId) {
  const query = usePagedQuery({
    queryKey: [...REVIEWS_KEY, 'list', organizerId],
    fetchPage: page => fetchReviews(organizerId, page),
  });
  const {data: own} = useOwnReviews(organizerId);
  const ownReviews = own?.reviews ?? [];
  const ownIds = new Set(ownReviews.map(review => review.id));
  const otherReviews = query.data?.filter(review => !ownIds.has(review.id));

  return {
    query,
    reviews: otherReviews && [...ownReviews, ...otherReviews],
  };
}

/** Updates the review `reviewId`, or creates one without it. */
export function useSaveReview(reviewId) {
  return useApiMutation({
    mutationFn: values =>
      reviewId ? updateReview(reviewId, values) : createReview(values),
    invalidates: REVIEW_KEYS,
    successMessage: reviewId ? 'Review updated.' : 'Thanks for your review.',
  });
}

export function useDeleteReview({onSuccess}) {
  return useApiMutation({
    mutationFn: deleteReview,
    invalidates: REVIEW_KEYS,
    successMessage: 'Review deleted.',
    onSuccess,
  });
}
